import {
  COVERAGE_STATUS_LABELS,
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  type Designation,
  type OutcomeKind,
} from '@aftermark/domain';
import { Box, Input } from '@mantine/core';
import type { KeyboardEvent, ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { getCssColor } from '../../../theme/mantineTheme';
import classes from '../desk.module.css';
import { focusNextField } from '../fieldNavigation';

export type Finding = Designation | OutcomeKind;

const FINDING_LABELS: Record<Finding, string> = {
  ...COVERAGE_STATUS_LABELS,
  ...DESIGNATION_LABELS,
};

const FINDING_COLORS: Record<Finding, { background: string; text: string }> = {
  ...DESIGNATION_COLORS,
  no_damage: { background: getCssColor('noDamage'), text: getCssColor('onAccent') },
  inaccessible: { background: getCssColor('inaccessible'), text: getCssColor('onAccent') },
};

interface FindingInputProps {
  label: string;
  options: readonly Finding[];
  value: Finding | null;
  error: string | undefined;
  onChange: (finding: Finding) => void;
}

/** A radio group in which a digit chooses an option and advances to the next field. */
export function FindingInput({
  label,
  options,
  value,
  error,
  onChange,
}: FindingInputProps): ReactNode {
  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    const finding = options[Number(event.key) - 1];
    if (!finding || event.ctrlKey || event.metaKey || event.altKey) return;
    const input = event.currentTarget;
    event.preventDefault();
    // The finding decides which field comes next.
    flushSync(() => onChange(finding));
    focusNextField(input);
  }

  return (
    <Input.Wrapper label={label} labelElement="div" error={error} className={classes.fullField}>
      <Box role="radiogroup" aria-label={label} className={classes.findings} mb={error && 'xxs'}>
        {options.map((finding, index) => (
          <Box
            key={finding}
            component="label"
            className={classes.finding}
            style={{
              '--finding-background': FINDING_COLORS[finding].background,
              '--finding-text': FINDING_COLORS[finding].text,
            }}
          >
            <kbd className={classes.key} aria-hidden>
              {index + 1}
            </kbd>
            {FINDING_LABELS[finding]}
            <input
              type="radio"
              name="finding"
              aria-keyshortcuts={String(index + 1)}
              aria-invalid={Boolean(error)}
              checked={finding === value}
              onChange={() => onChange(finding)}
              onKeyDown={handleKeyDown}
            />
          </Box>
        ))}
      </Box>
    </Input.Wrapper>
  );
}
