import { findDesignationWarning, findLossWarning } from '@aftermark/domain';
import { Button, Fieldset, Group, Stack } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { IoCheckmark, IoLocationOutline, IoRefresh, IoWarningOutline } from 'react-icons/io5';
import { getErrorMessage } from '../../../api/feedback';
import { Caption } from '../../../components/Caption';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import layout from '../../../theme/layout.module.css';
import classes from '../desk.module.css';
import { handleFormKeyDown } from '../fieldNavigation';
import { MatchCards } from './MatchCards';
import { PromptDialog } from './PromptDialog';
import type { EntryEditor } from './useEntryEditor';

function EntryWarnings({ editor }: { editor: EntryEditor }): ReactNode {
  const { draft, fields, lookup, warning } = editor;
  const { blockingMatches, nearbyMatches } = warning;
  if (draft.outcome) return null;
  const messages = [findDesignationWarning(fields)?.message, findLossWarning(fields)];
  const isUnlisted =
    fields.designation !== null &&
    fields.street !== null &&
    fields.locationSource === 'municipality_center' &&
    lookup?.linkedPointId === null;
  return (
    <>
      {messages.some(Boolean) && (
        <Notice tone="warning" icon={IoWarningOutline}>
          {messages.filter(Boolean).join('\n')}
        </Notice>
      )}
      {isUnlisted && (
        <Notice tone="mutedText" icon={IoLocationOutline} title="Not in the county’s list.">
          Its pin goes to the center of the municipality.
        </Notice>
      )}
      {blockingMatches.length > 0 && (
        <Panel title="Already assessed">
          <MatchCards matches={blockingMatches} />
        </Panel>
      )}
      {blockingMatches.length === 0 && nearbyMatches.length > 0 && (
        <Panel title="Assessed nearby">
          <MatchCards matches={nearbyMatches} />
        </Panel>
      )}
    </>
  );
}

interface EntryFormProps {
  editor: EntryEditor;
  submitLabel: string;
  secondaryAction: ReactNode;
  /** Shown beside the form, below its warnings. */
  aside: ReactNode;
  children: ReactNode;
}

export function EntryForm({
  editor,
  submitLabel,
  secondaryAction,
  aside,
  children,
}: EntryFormProps): ReactNode {
  const { draft, errors, invalidAttemptCount, prompt, isSaving, saveError } = editor;
  const formRef = useRef<HTMLFormElement>(null);
  const isUnconfirmed = draft.pendingRequest !== null && !isSaving;
  const hasFailed = isUnconfirmed || saveError !== null;

  useEffect(() => {
    formRef.current!.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [invalidAttemptCount]);

  useEffect(() => {
    if (hasFailed) formRef.current!.querySelector<HTMLElement>('[type=submit]')!.focus();
  }, [hasFailed]);

  return (
    <div className={`${layout.columns} ${classes.columns}`}>
      <form
        ref={formRef}
        noValidate
        autoComplete="off"
        onKeyDown={handleFormKeyDown}
        onSubmit={event => {
          event.preventDefault();
          editor.saveEntry();
        }}
      >
        <Stack>
          <Fieldset variant="unstyled" miw={0} m={0} disabled={isUnconfirmed}>
            <Stack>{children}</Stack>
          </Fieldset>
          <Stack gap="xs" className={classes.actionBar}>
            {errors.root && <Notice tone="error">{errors.root}</Notice>}
            {hasFailed && (
              <Notice tone="error" title={isUnconfirmed ? 'May not be saved.' : 'Not saved.'}>
                {saveError && getErrorMessage(saveError)}{' '}
                {isUnconfirmed ? 'It can’t be saved twice.' : 'Your input is kept.'}
              </Notice>
            )}
            <Group gap="xs">
              <Button
                type="submit"
                loading={isSaving}
                leftSection={isUnconfirmed ? <IoRefresh /> : <IoCheckmark />}
              >
                {isUnconfirmed ? 'Send again' : submitLabel}
              </Button>
              {secondaryAction}
              <Caption ml="auto" visibleFrom="md">
                <kbd className={classes.key}>Enter</kbd> next field ·{' '}
                <kbd className={classes.key}>Ctrl</kbd> <kbd className={classes.key}>Enter</kbd>{' '}
                {submitLabel.toLowerCase()}
              </Caption>
            </Group>
          </Stack>
        </Stack>
      </form>
      <Stack className={classes.aside}>
        <EntryWarnings editor={editor} />
        {aside}
      </Stack>
      {prompt && <PromptDialog editor={editor} prompt={prompt} />}
    </div>
  );
}
