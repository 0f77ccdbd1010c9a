import type { Option } from '@aftermark/domain';
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { createStylesHook, RADII, SPACING, TYPOGRAPHY } from '../../theme';
import { AppText } from './AppText';
import { Field, useInputFrameStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const PLACEHOLDER = 'Choose…';

interface SelectProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/**
 * On iOS the picker is a wheel, which expands under the field. Elsewhere it opens its own list,
 * so it lies behind the field's frame and receives the touches.
 */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>): ReactNode {
  const frameStyles = useInputFrameStyles();
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find(option => option.value === value);
  const valueLabel = selectedOption?.label ?? PLACEHOLDER;

  const frame = (
    <Row
      aria-hidden
      style={[
        frameStyles.frame,
        styles.frame,
        isActive && frameStyles.focused,
        Boolean(fieldProps.error) && frameStyles.invalid,
      ]}
    >
      <AppText variant="large" color={selectedOption ? 'text' : 'mutedText'}>
        {valueLabel}
      </AppText>
      <Icon name={isWheel && isActive ? 'chevron-up' : 'chevron-down'} size="sm" color="text" />
    </Row>
  );
  const picker = (
    <Picker<Value | ''>
      aria-label={fieldProps.label}
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={nextValue => nextValue !== '' && onChange(nextValue)}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      itemStyle={styles.item}
      style={!isWheel && [styles.item, styles.coveredPicker]}
    >
      {(selectedOption ? options : [{ value: '', label: PLACEHOLDER }, ...options]).map(option => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps}>
        <View>
          <View style={styles.pickerClip}>{picker}</View>
          {frame}
        </View>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueLabel}`}
        aria-expanded={isActive}
        onPress={() => {
          Keyboard.dismiss();
          setIsActive(!isActive);
        }}
      >
        {frame}
      </Touchable>
      {isActive && picker}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { justifyContent: 'space-between', paddingVertical: SPACING.sm, pointerEvents: 'none' },
  item: { color: colors.text, fontSize: TYPOGRAPHY.heading.fontSize },
  pickerClip: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADII.dialog },
  coveredPicker: { height: '100%', backgroundColor: colors.page },
}));
