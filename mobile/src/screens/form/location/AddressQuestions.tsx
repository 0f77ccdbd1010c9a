import {
  findAddressQuestion,
  type AddressQuestion,
  type AddressQuestionKind,
  type FormAction,
} from '@aftermark/domain';
import { useSyncExternalStore, type ReactNode } from 'react';
import { BottomSheet, Button, Notice } from '../../../components/ui';
import { useListMunicipalitiesQuery } from '../../../store/referenceEndpoints';
import { useEditorContext } from '../FormContext';
import { useLiveState } from '../useLiveFields';

interface AddressQuestionNoticeProps {
  /** The kinds of question to show at this position in the form. By default, all. */
  kinds?: AddressQuestionKind[];
  /** Called after an answer that leaves no question open. */
  onResolved?: () => void;
}

export interface AddressQuestionSheetProps {
  question: AddressQuestion;
  onAnswer: (action: FormAction) => void;
  onEdit: () => void;
  onClose: () => void;
}

/** The caller re-renders only when the result changes. */
export function useHasOpenQuestion(): boolean {
  const { subscribe, getState } = useEditorContext();
  const { data: municipalities = [] } = useListMunicipalitiesQuery();
  return useSyncExternalStore(
    subscribe,
    () => findAddressQuestion(getState(), municipalities) !== null,
  );
}

export function AddressQuestionNotice({
  kinds,
  onResolved,
}: AddressQuestionNoticeProps): ReactNode {
  const { applyAction, getState } = useEditorContext();
  const state = useLiveState();
  const { data: municipalities = [] } = useListMunicipalitiesQuery();
  const question = state.sources.site && findAddressQuestion(state, municipalities);
  if (!question || kinds?.includes(question.kind) === false) return null;

  const [action, secondaryAction] = question.answers.map(answer => ({
    label: answer.label,
    onPress(): void {
      applyAction(answer.action);
      if (!findAddressQuestion(getState(), municipalities)) onResolved?.();
    },
  }));
  return (
    <Notice
      tone="accent"
      icon="help-circle-outline"
      message={question.message}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}

/** Asks a question that was still open at Submit. */
export function AddressQuestionSheet({
  question,
  onAnswer,
  onEdit,
  onClose,
}: AddressQuestionSheetProps): ReactNode {
  return (
    <BottomSheet
      isOpen
      title="Check the location"
      icon="location"
      message={question.message}
      onClose={onClose}
    >
      {question.answers.map(({ label, action }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => onAnswer(action)}
        />
      ))}
      <Button label="Edit the location" variant="text" onPress={onEdit} />
    </BottomSheet>
  );
}
