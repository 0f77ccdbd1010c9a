import {
  COMMON_RETURN_REASONS,
  describeReviewChange,
  formatAddress,
  REVIEW_RESULT_LABELS,
  REVIEW_RULES,
  reviewSchema,
  toggleReturnReason,
  type Assessment,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Chip, Group, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useApiMutation } from '../../api/useApiMutation';
import { FormDialog, getFieldProps } from '../FormDialog';
import { Notice } from '../Notice';

const ACTION_LABELS = { return: 'Return', reopen: 'Reopen' };

export type ReturnAction = keyof typeof ACTION_LABELS;

interface ReturnDialogProps {
  assessment: Assessment;
  action: ReturnAction;
  initialComment: string;
  onCommentChange: (comment: string) => void;
  onReturned?: () => void;
  onClose: () => void;
}

export function ReturnDialog({
  assessment,
  action,
  initialComment,
  onCommentChange,
  onReturned,
  onClose,
}: ReturnDialogProps): ReactNode {
  const verb = ACTION_LABELS[action];
  const { id, version } = assessment;
  const address = formatAddress(assessment);
  const [openedVersion] = useState(version);
  const isPossible = assessment.status === REVIEW_RULES[action].fromStatus;
  const form = useForm({
    resolver: zodResolver(
      z.preprocess((values: { comment: string }) => ({ ...values, action, version }), reviewSchema),
    ),
    defaultValues: { comment: initialComment },
  });
  const comment = useWatch({ control: form.control, name: 'comment' });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => onCommentChange(values.comment),
      }),
    [form, onCommentChange],
  );
  const { mutateAsync } = useApiMutation('reviewAssessment', {
    hasInlineError: true,
    isIdempotent: true,
    getSuccessMessage: () => `${REVIEW_RESULT_LABELS[action]} ${address}.`,
    onSuccess: onReturned,
  });

  return (
    <FormDialog
      title={`${verb} ${address}`}
      submitLabel={verb}
      form={form}
      isSubmitDisabled={!isPossible}
      onSubmit={body => mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      {(version !== openedVersion || !isPossible) && !form.formState.isSubmitting && (
        <Notice tone="warning" title="This assessment has just changed.">
          {describeReviewChange(assessment, action)}
        </Notice>
      )}
      <Textarea
        data-autofocus
        label="Comment"
        description={`The record goes back to ${assessment.assessorName} with this comment.`}
        rows={4}
        onKeyDown={event =>
          getHotkeyHandler([['mod+Enter', () => event.currentTarget.form?.requestSubmit()]])(event)
        }
        {...getFieldProps(form, 'comment')}
      />
      <Group gap="xs" role="group" aria-label="Common reasons">
        {COMMON_RETURN_REASONS.map(reason => (
          <Chip
            key={reason.label}
            size="md"
            variant="light"
            checked={comment.includes(reason.comment)}
            onChange={() =>
              form.setValue('comment', toggleReturnReason(comment, reason), {
                shouldDirty: true,
                shouldValidate: form.formState.isSubmitted,
              })
            }
          >
            {reason.label}
          </Chip>
        ))}
      </Group>
    </FormDialog>
  );
}
