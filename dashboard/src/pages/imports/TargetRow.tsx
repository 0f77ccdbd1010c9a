import {
  BLANK_OPTION,
  createOptions,
  formatCount,
  hasValueMapping,
  IMPORT_TARGET_DEFINITIONS,
  REQUIRED_CHOICE_TARGETS,
  SKIP_ROW_OPTION,
  type ImportTarget,
  type MappedTarget,
  type TargetMapping,
} from '@aftermark/domain';
import { NativeSelect, Text, TextInput, type ComboboxItem } from '@mantine/core';
import { useId, useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { Caption } from '../../components/Caption';
import classes from './ImportsPage.module.css';
import { ShowMoreButton } from './ShowMoreButton';

/** A header is trimmed, so none equals this. */
const CONSTANT_SOURCE = ' ';
const UNCHOSEN_ITEM = { value: '', label: 'Choose…', disabled: true };
/** A longer list shows only these first values, and those that have needed a choice. */
const COLLAPSED_VALUE_COUNT = 6;

interface TargetRowProps {
  target: ImportTarget;
  headers: string[];
  /** What the latest preview has used. */
  mapped: MappedTarget | undefined;
  /** The admin's changes, which the preview may not reflect yet. */
  choice: TargetMapping;
  onChange: (choice: TargetMapping) => void;
}

function useOptionItems(target: ImportTarget): ComboboxItem[] {
  const { data } = useApiQuery('listMunicipalities', target === 'municipality' ? {} : null);
  const { options } = IMPORT_TARGET_DEFINITIONS[target];
  if (options) return createOptions(options);
  const municipalities = data?.municipalities ?? [];
  return municipalities.map(({ id, name, county, active }) => {
    const hasNamesake = municipalities.some(other => other.name === name && other.id !== id);
    return { value: id, label: hasNamesake ? `${name} (${county})` : name, disabled: !active };
  });
}

function ValueList({
  target,
  values,
  choice,
  onChange,
}: Omit<TargetRowProps, 'headers' | 'mapped'> & Pick<MappedTarget, 'values'>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const blankLabel = target === 'municipality' ? 'By the county’s addresses' : 'Leave blank';
  const items = [
    UNCHOSEN_ITEM,
    ...useOptionItems(target),
    ...(REQUIRED_CHOICE_TARGETS.includes(target)
      ? []
      : [{ value: BLANK_OPTION, label: blankLabel }]),
    { value: SKIP_ROW_OPTION, label: 'Skip these rows' },
  ];
  const chosenOptions = new Map(Object.entries(choice.values ?? {}));
  const visibleValues = values.filter(
    ({ text, option }, index) =>
      isExpanded || index < COLLAPSED_VALUE_COUNT || option === null || chosenOptions.has(text),
  );
  return (
    <div className={classes.values}>
      {visibleValues.map(({ text, count, option }) => {
        const value = chosenOptions.get(text) ?? option ?? '';
        return (
          <div key={text} className={classes.value}>
            <Text c={text ? undefined : 'dimmed'}>{text || '(blank)'}</Text>
            <Caption>{formatCount(count, 'row')}</Caption>
            <NativeSelect
              size="sm"
              aria-label={`${IMPORT_TARGET_DEFINITIONS[target].label} for ${text || 'blank cells'}`}
              data={items}
              value={value}
              error={value === ''}
              onChange={event =>
                onChange({
                  ...choice,
                  values: { ...choice.values, [text]: event.currentTarget.value },
                })
              }
            />
          </div>
        );
      })}
      <ShowMoreButton
        hiddenCount={values.length - visibleValues.length}
        noun="value"
        onClick={() => setIsExpanded(true)}
      />
    </div>
  );
}

function ConstantInput({ target, choice: { value }, onChange }: TargetRowProps): ReactNode {
  const { label, kind } = IMPORT_TARGET_DEFINITIONS[target];
  const items = useOptionItems(target);
  const inputProps = {
    'aria-label': `${label} for all rows`,
    value,
    onChange: (event: { currentTarget: { value: string } }) =>
      onChange({ value: event.currentTarget.value }),
  };
  return hasValueMapping(target) ? (
    <NativeSelect {...inputProps} data={[UNCHOSEN_ITEM, ...items]} error={value === ''} />
  ) : (
    <TextInput {...inputProps} type={kind === 'date' ? 'date' : 'text'} />
  );
}

/** One field of the record, with its column or constant, and the meaning of the column's values. */
export function TargetRow(props: TargetRowProps): ReactNode {
  const { target, headers, mapped, choice, onChange } = props;
  const selectId = useId();
  const source =
    choice.value === undefined ? (choice.column ?? mapped?.column ?? '') : CONSTANT_SOURCE;
  const { examples = [], values = [] } = mapped?.column === source ? mapped : {};
  const isInferred = target === 'municipality' && source === '';
  return (
    <div className={classes.target}>
      <div className={classes.source}>
        <Text component="label" htmlFor={selectId} fw={600}>
          {IMPORT_TARGET_DEFINITIONS[target].label}
        </Text>
        <NativeSelect
          id={selectId}
          // Only a row that the admin has just added mounts with this choice.
          autoFocus={choice.column === ''}
          data={[
            { value: '', label: 'Not in the file' },
            { value: CONSTANT_SOURCE, label: 'One value for all rows' },
            { group: 'Columns', items: headers },
          ]}
          value={source}
          error={source === '' && REQUIRED_CHOICE_TARGETS.includes(target)}
          onChange={({ currentTarget: { value: column } }) =>
            onChange(column === CONSTANT_SOURCE ? { value: '' } : { column })
          }
        />
        {source === CONSTANT_SOURCE ? (
          <ConstantInput {...props} />
        ) : (
          <Caption truncate>
            {isInferred
              ? 'Looked up in the county’s addresses'
              : values.length === 0 && examples.join(' · ')}
          </Caption>
        )}
      </div>
      {values.length > 0 && <ValueList {...props} values={values} />}
    </div>
  );
}
