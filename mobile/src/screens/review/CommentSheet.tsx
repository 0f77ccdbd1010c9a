import {
  COMMON_RETURN_REASONS,
  describeReviewChange,
  REVIEW_RULES,
  reviewSchema,
  toggleReturnReason,
  type Review,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { BottomSheet, Button, Chip, Field, Notice, Row, TextField } from '../../components/ui';
import { useIsOnline } from '../../store/hooks';
import type { LocalAssessment } from '../../types/assessments';
import { REVIEW_OFFLINE_MESSAGE } from './ReviewNotices';

const TEXTS = {
  return: { title: 'Return with a comment', sendLabel: 'Return to assessor' },
  reopen: { title: 'Reopen this assessment', sendLabel: 'Reopen and return to assessor' },
};

interface CommentSheetProps {
  isOpen: boolean;
  action: keyof typeof TEXTS;
  assessment: LocalAssessment;
  /** Set when a sync has replaced the version that the reviewer opened. */
  isRevised: boolean;
  isSending: boolean;
  errorMessage: string | undefined;
  onSend: (review: Review) => void;
  onClose: () => void;
}

/** The comment survives closing the sheet and a failed request. */
export function CommentSheet({
  isOpen,
  action,
  assessment,
  isRevised,
  isSending,
  errorMessage,
  onSend,
  onClose,
}: CommentSheetProps): ReactNode {
  const { version, status } = assessment;
  const isOnline = useIsOnline();
  const toReview = ({ comment }: { comment: string }): Review => ({ action, version, comment });
  const { control, handleSubmit } = useForm({
    defaultValues: { comment: '' },
    resolver: zodResolver(z.preprocess(toReview, reviewSchema)),
  });
  const { field, fieldState } = useController({ control, name: 'comment' });
  return (
    <BottomSheet isOpen={isOpen} title={TEXTS[action].title} onClose={onClose}>
      {isRevised && !isSending && (
        <Notice
          tone="warning"
          title="This assessment has just changed"
          message={describeReviewChange(assessment, action)}
        />
      )}
      <TextField
        ref={field.ref}
        label="Comment"
        isRequired={action === 'return'}
        multiline
        placeholder="What should the assessor fix?"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <Field label="Common reasons" role="group">
        <Row isWrapping>
          {COMMON_RETURN_REASONS.map(reason => (
            <Chip
              key={reason.label}
              role="checkbox"
              label={reason.label}
              isSelected={field.value.includes(reason.comment)}
              onPress={() => field.onChange(toggleReturnReason(field.value, reason))}
            />
          ))}
        </Row>
      </Field>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {!isOnline && <Notice icon="cloud-offline-outline" message={REVIEW_OFFLINE_MESSAGE} />}
      <Button
        label={TEXTS[action].sendLabel}
        icon="arrow-undo"
        isDisabled={!isOnline || status !== REVIEW_RULES[action].fromStatus}
        isLoading={isSending}
        onPress={() => handleSubmit(review => onSend(review))()}
      />
    </BottomSheet>
  );
}
