import type { ReactNode } from 'react';
import { useIsNarrowScreen } from '../../hooks/useTextScale';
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
  const isNarrow = useIsNarrowScreen();
  const cancelProps = { label: 'Cancel', onPress: () => onChange(undefined) };
  return (
    <Row gap="xs">
      {isNarrow && <IconButton {...cancelProps} icon="arrow-back" />}
      <Column isFlexible>
        <SearchField label={label} autoFocus value={value} onChangeText={onChange} />
      </Column>
      {!isNarrow && <Button {...cancelProps} variant="text" isCompact />}
    </Row>
  );
}

export function SearchButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon="search" label="Search" variant="outlined" onPress={onPress} />;
}
