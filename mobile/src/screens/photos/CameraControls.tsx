import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, IconButton, Toolbar, Touchable } from '../../components/ui';
import {
  BORDER_WIDTHS,
  createCircleStyle,
  createStylesHook,
  RADII,
  SIZES,
  SPACING,
} from '../../theme';

interface CameraControlsProps {
  canCapture: boolean;
  isClosing: boolean;
  onCapture: () => void;
  onChoose: () => void;
  onDone: () => void;
}

export function CameraControls({
  canCapture,
  isClosing,
  onCapture,
  onChoose,
  onDone,
}: CameraControlsProps): ReactNode {
  const styles = useStyles();
  return (
    <Toolbar style={styles.controls}>
      <View style={styles.side}>
        <IconButton
          icon="images"
          label="Choose photos"
          variant="outlined"
          color="white"
          onPress={onChoose}
        />
      </View>
      <Touchable
        aria-label="Shutter"
        disabled={!canCapture}
        onPress={onCapture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <View style={styles.side}>
        <Button
          label="Done"
          isCompact
          isLoading={isClosing}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </Toolbar>
  );
}

export function FlashlightSwitch({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label="Flashlight"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.flashlight, isOn && styles.activeFlashlight]}
    >
      <Icon name={isOn ? 'flashlight' : 'flashlight-outline'} color={isOn ? 'black' : 'white'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  controls: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl },
  side: { flex: 1, alignItems: 'center' },
  shutterRing: {
    width: SIZES.shutter,
    height: SIZES.shutter,
    padding: SPACING.xs,
    borderWidth: BORDER_WIDTHS.stripe,
    borderColor: colors.white,
    borderRadius: RADII.pill,
  },
  shutter: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.white },
  doneButton: { minWidth: SIZES.shutter },
  flashlight: createCircleStyle(SIZES.touchTarget),
  activeFlashlight: { backgroundColor: colors.white },
}));
