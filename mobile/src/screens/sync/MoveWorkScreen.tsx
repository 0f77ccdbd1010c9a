import type { Option } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import {
  AppBar,
  AppText,
  Button,
  ConfirmDialog,
  EmptyState,
  Screen,
  useToast,
} from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { getErrorMessage } from '../../store/appError';
import { useUpdatePreferences } from '../../store/hooks';
import { useListIncidentsQuery, useListMunicipalitiesQuery } from '../../store/referenceEndpoints';
import {
  useListLostReferencesQuery,
  useListUnsentItemsQuery,
  useReplaceLostReferencesMutation,
} from '../../store/syncEndpoints';
import type { RootScreenProps } from '../../types/navigation';
import type { LostReference } from '../../types/sync';
import { getLostName, LostReferenceCard } from './LostReferenceCard';

/** A closed incident is offered too, because the work was done while its predecessor was open. */
function useReplacementOptions(): Record<LostReference['fieldName'], Option<string>[]> {
  const { data: incidents = [] } = useListIncidentsQuery();
  const { data: municipalities = [] } = useListMunicipalitiesQuery();
  return {
    incidentId: incidents.map(({ id, name, open }) => ({
      value: id,
      label: open ? name : `${name} (closed)`,
    })),
    municipalityId: municipalities
      .filter(({ active }) => active)
      .map(({ id, name }) => ({ value: id, label: name })),
  };
}

function describeMove(reference: LostReference, choice: Option<string> | undefined): string {
  const name = getLostName(reference);
  if (!choice) return `Work in ${name} waits until you choose where to move it.`;
  return `Work in ${name} moves to ${choice.label === name ? 'the new ' : ''}${choice.label}.`;
}

export function MoveWorkScreen({ navigation }: RootScreenProps<'MoveWork'>): ReactNode {
  const showToast = useToast();
  const query = useListLostReferencesQuery();
  const { data: records = [] } = useListUnsentItemsQuery();
  const optionsByField = useReplacementOptions();
  const { incident: activeIncident } = useActiveIncident();
  const updatePreferences = useUpdatePreferences();
  const [replaceReferences, { isLoading, error }] = useReplaceLostReferencesMutation();
  const [chosenIds, setChosenIds] = useState<Record<string, string>>({});
  const [phase, setPhase] = useState<'choosing' | 'incomplete' | 'confirming'>('choosing');
  const references = query.data ?? [];

  // Until the user chooses, the replacement is the one that was created again with the same name.
  const findChoice = ({ id, name, fieldName }: LostReference): Option<string> | undefined =>
    optionsByField[fieldName].find(({ value, label }) =>
      id in chosenIds ? value === chosenIds[id] : label === name,
    );
  const replacements = references.flatMap(reference => {
    const choice = findChoice(reference);
    return choice ? { ...reference, replacementId: choice.value, label: choice.label } : [];
  });

  async function moveWork(): Promise<void> {
    if ((await replaceReferences(replacements)).error) return;
    const newIncidentId = replacements.find(
      ({ fieldName }) => fieldName === 'incidentId',
    )?.replacementId;
    if (newIncidentId && !activeIncident) updatePreferences({ activeIncidentId: newIncidentId });
    setPhase('choosing');
    showToast('Your work was moved.');
    navigation.goBack();
  }

  const hasOptions = references.some(({ fieldName }) => optionsByField[fieldName].length > 0);
  return (
    <Screen
      header={<AppBar title="Move your work" />}
      footer={
        hasOptions && (
          <Button
            label="Move all"
            icon="arrow-forward"
            onPress={() => setPhase(replacements.length > 0 ? 'confirming' : 'incomplete')}
          />
        )
      }
    >
      {references.length > 0 ? (
        <AppText color="mutedText">
          The server was restored from a backup. Choose where your work belongs now.
        </AppText>
      ) : (
        <QueryFallback query={query}>
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title="Nothing to move"
            message="All your work belongs to incidents and municipalities that the server has."
          />
        </QueryFallback>
      )}
      {references.map(reference => (
        <LostReferenceCard
          key={reference.id}
          reference={reference}
          records={records.filter(record => record[reference.fieldName] === reference.id)}
          options={optionsByField[reference.fieldName]}
          replacementId={findChoice(reference)?.value ?? null}
          error={phase === 'incomplete' ? 'Choose where to move this work.' : undefined}
          onChange={replacementId => {
            setChosenIds({ ...chosenIds, [reference.id]: replacementId });
            setPhase('choosing');
          }}
        />
      ))}
      <ConfirmDialog
        isOpen={phase === 'confirming'}
        title="Move your work?"
        message={[
          ...references.map(reference => describeMove(reference, findChoice(reference))),
          'Submitted assessments go to review again, and drafts stay drafts.',
        ].join(' ')}
        confirmLabel="Move"
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={moveWork}
        onClose={() => setPhase('choosing')}
      />
    </Screen>
  );
}
