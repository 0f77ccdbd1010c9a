import type { ReactNode } from 'react';
import { Button, Column, IconButton, Row, SearchField } from '../ui';

interface AssessmentSearchBarProps {
  label?: string;
  value: string;
  /** Receives `undefined` when the user cancels the search. */
  onChange: (value: string | undefined) => void;
}

export function AssessmentSearchBar({
  label = 'Address, name or phone',
  value,
  onChange,
}: AssessmentSearchBarProps): ReactNode {
  return (
    <Row gap="xs">
      <Column isFlexible>
        <SearchField label={label} autoFocus value={value} onChangeText={onChange} />
      </Column>
      <Button label="Cancel" variant="text" isCompact onPress={() => onChange(undefined)} />
    </Row>
  );
}

export function SearchButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon="search" label="Search" variant="outlined" onPress={onPress} />;
}
