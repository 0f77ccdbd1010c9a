import {
  ASSESSMENT_FIELDS,
  createOptions,
  EMPTY_FIELDS,
  findCountyValueOffer,
  formatMoney,
  formatMoneyInput,
  type FieldKind,
  type Option,
  type VisibleFieldName,
} from '@aftermark/domain';
import { Button, Checkbox, Group, NativeSelect, Textarea, TextInput } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import classes from '../desk.module.css';
import type { EntryEditor } from './useEntryEditor';

const BOOLEAN_LABELS = { true: 'Yes', false: 'No' };

const TEXT_PROPS_BY_KIND: Partial<Record<FieldKind, ComponentProps<typeof TextInput>>> = {
  phone: { type: 'tel' },
  email: { inputMode: 'email' },
  count: { inputMode: 'numeric' },
  percent: { inputMode: 'numeric', rightSection: '%' },
  inches: { rightSection: 'in' },
  money: { inputMode: 'decimal', leftSection: '$' },
};

const NARROW_LABEL_LENGTH = 20;
const NARROW_OPTION_LENGTH = 13;

interface FieldInputProps {
  editor: EntryEditor;
  name: VisibleFieldName;
  /** Enter passes over the field. */
  isPrefilled?: boolean;
}

function listOptions(name: VisibleFieldName): Option<string>[] {
  const options = createOptions(ASSESSMENT_FIELDS[name].options ?? BOOLEAN_LABELS);
  return EMPTY_FIELDS[name] === null ? [{ value: '', label: '—' }, ...options] : options;
}

/** Whether the label, an option or a usual value needs more than one column. */
function isWideField(name: VisibleFieldName): boolean {
  const { kind, label, options = {} } = ASSESSMENT_FIELDS[name];
  return (
    name.endsWith('Name') ||
    kind === 'email' ||
    label.length > NARROW_LABEL_LENGTH ||
    Object.values(options).some(option => option.length > NARROW_OPTION_LENGTH)
  );
}

/** The control that the field table's entry for `name` calls for. */
export function FieldInput({ editor, name, isPrefilled }: FieldInputProps): ReactNode {
  const { draft, fields, errors, applyAction } = editor;
  const { kind, label, options } = ASSESSMENT_FIELDS[name];
  const value = draft.form.values[name];
  const props = { name, label, error: errors[name], 'data-prefilled': isPrefilled };
  const enterValue = (nextValue: unknown): void =>
    applyAction({ type: 'enterValues', changes: { [name]: nextValue } });

  if (kind === 'choices') {
    return (
      <Checkbox.Group
        label={label}
        error={props.error}
        className={classes.fullField}
        value={value as string[]}
        onChange={enterValue}
      >
        <Group mt="xxs">
          {createOptions(options!).map(option => (
            <Checkbox key={option.value} name={name} aria-invalid={name in errors} {...option} />
          ))}
        </Group>
      </Checkbox.Group>
    );
  }
  // An unset flag is not the answer "No".
  if (EMPTY_FIELDS[name] === false) {
    return (
      <Checkbox
        {...props}
        className={classes.fullField}
        checked={value === true}
        onChange={event => enterValue(event.currentTarget.checked)}
      />
    );
  }
  const className = isWideField(name) ? classes.wideField : undefined;
  if (kind === 'choice' || kind === 'boolean') {
    return (
      <NativeSelect
        {...props}
        className={className}
        data={listOptions(name)}
        value={String(value ?? '')}
        onChange={({ currentTarget: { value: text } }) =>
          enterValue(text && kind === 'boolean' ? text === 'true' : text || null)
        }
      />
    );
  }

  const textProps = {
    ...props,
    value: String(value ?? ''),
    onChange: (event: { currentTarget: { value: string } }) =>
      enterValue(event.currentTarget.value),
  };
  if (kind === 'note') return <Textarea {...textProps} autosize className={classes.fullField} />;
  const isComputed = name === 'estimatedLoss' && fields.lossSource === 'computed';
  const countyValue = name === 'structureValue' ? findCountyValueOffer(draft.form) : null;
  return (
    <div className={className}>
      <TextInput
        {...textProps}
        {...TEXT_PROPS_BY_KIND[kind]}
        placeholder={isComputed ? formatMoneyInput(fields.estimatedLoss) : undefined}
      />
      {countyValue !== null && (
        <Button
          variant="subtle"
          size="compact-sm"
          mt="xxs"
          onClick={() => applyAction({ type: 'acceptSource', name: 'structureValue' })}
        >
          County: {formatMoney(countyValue)}
        </Button>
      )}
    </div>
  );
}
