import type { Option } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  BORDER_WIDTHS,
  createFrameStyle,
  createStylesHook,
  RADII,
  SIZES,
  SPACING,
} from '../../theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { useEqualWidthStyle } from './Layout';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const widthStyle = useEqualWidthStyle(SIZES.minSegmentWidth);
  return (
    <Field {...fieldProps} role="radiogroup">
      <View style={styles.track}>
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[styles.segment, widthStyle, isChecked && styles.checked]}
            >
              <AppText variant="bodyStrong" color={isChecked ? 'onAccent' : 'text'} isCentered>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    ...createFrameStyle(colors.border, colors.inset),
  },
  segment: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    padding: SPACING.sm,
    borderRadius: RADII.card - BORDER_WIDTHS.thin,
  },
  checked: { backgroundColor: colors.accent },
}));
