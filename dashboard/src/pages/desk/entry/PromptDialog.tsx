import {
  formatAddress,
  getObserverName,
  type AddressAnswer,
  type Assessment,
  type AssessmentFields,
  type FormChanges,
  type FormMatch,
} from '@aftermark/domain';
import { Button, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Dialog } from '../../../components/Dialog';
import { selectPropertyMatches } from './entryWarning';
import { MatchCards } from './MatchCards';
import type { EntryEditor, EntryPrompt } from './useEntryEditor';

function createAnswer(label: string, changes: FormChanges): AddressAnswer {
  return { label, action: { type: 'enterValues', changes } };
}

/** One "same" answer for each property among `matches`, then "separate". */
function listDuplicateAnswers(
  matches: FormMatch<Assessment>[],
  { confirmedSeparateIds }: AssessmentFields,
): AddressAnswer[] {
  const records = matches.map(match => match.record);
  const properties = selectPropertyMatches(matches).map(match => match.record);
  return [
    ...properties.map(record =>
      createAnswer(
        properties.length === 1
          ? 'Same property'
          : `Same as ${formatAddress(record)} (${getObserverName(record)})`,
        { confirmedSameId: record.id },
      ),
    ),
    createAnswer('A separate property', {
      confirmedSeparateIds: [...confirmedSeparateIds, ...records.map(({ id }) => id)],
    }),
  ];
}

interface PromptDialogProps {
  editor: EntryEditor;
  prompt: EntryPrompt;
}

/** A question that interrupts saving. Enter gives the first answer, and saving continues. */
export function PromptDialog({ editor, prompt }: PromptDialogProps): ReactNode {
  const isQuestion = 'question' in prompt;
  const answers = isQuestion
    ? prompt.question.answers
    : listDuplicateAnswers(prompt.matches, editor.fields);
  return (
    <Dialog
      title={isQuestion ? 'Check the address' : 'Is this the same property?'}
      onClose={editor.resetAttempts}
    >
      <Stack>
        {!isQuestion && <MatchCards matches={prompt.matches} />}
        <Text>
          {isQuestion
            ? prompt.question.message
            : 'If it is, this visit is added to it and the property counts once. For another unit, go back and type its label.'}
        </Text>
        <Stack gap="xs">
          {answers.map(({ label, action }, index) => (
            <Button
              key={index}
              variant={index === 0 ? 'filled' : 'default'}
              data-autofocus={index === 0 || undefined}
              // The key that asked to save may still be down.
              onKeyDown={event => event.repeat && event.preventDefault()}
              onClick={() => {
                editor.applyAction(action);
                editor.saveEntry();
              }}
            >
              {label}
            </Button>
          ))}
          <Button variant="subtle" onClick={editor.resetAttempts}>
            Go back
          </Button>
        </Stack>
      </Stack>
    </Dialog>
  );
}
