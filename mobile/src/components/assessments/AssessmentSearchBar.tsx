import type { ReactNode } from 'react';
import { Button, Column, Row, SearchField } from '../ui';

interface AssessmentSearchBarProps {
  value: string;
  /** Receives `undefined` when the user cancels the search. */
  onChange: (value: string | undefined) => void;
}

export function AssessmentSearchBar({ value, onChange }: AssessmentSearchBarProps): ReactNode {
  return (
    <Row gap="xs">
      <Column isFlexible>
        <SearchField
          label="Address or contact name"
          autoFocus
          value={value}
          onChangeText={onChange}
        />
      </Column>
      <Button label="Cancel" variant="text" isCompact onPress={() => onChange(undefined)} />
    </Row>
  );
}
