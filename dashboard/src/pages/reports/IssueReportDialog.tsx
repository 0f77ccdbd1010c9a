import {
  countInputSchema,
  createLastSentNumberSchema,
  describeMissingWork,
  formatCallbackPhone,
  formatCount,
  getLocalTimeZone,
  LIMITS,
  reportInputSchema,
  sumDesignations,
  UNSENT_WORK_TITLE,
  type ReportPreview,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { SimpleGrid, Text, Textarea, TextInput } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { IoInformationCircleOutline, IoPhonePortraitOutline } from 'react-icons/io5';
import { z } from 'zod';
import { useApiMutation } from '../../api/useApiMutation';
import { FormDialog, getFieldProps } from '../../components/FormDialog';
import { Notice } from '../../components/Notice';
import { useSession } from '../../session/SessionContext';

/** Issuing copies the street sheet, which takes seconds in a very large incident. */
const ISSUE_TIMEOUT_MS = 120_000;

export type ReportDraft = z.input<typeof reportInputSchema> & { lastSentNumber: string };

function IssueWarnings({ preview }: { preview: ReportPreview }): ReactNode {
  const { incident, jurisdiction, checks, unsentWork } = preview;
  const missingWork = describeMissingWork(unsentWork);
  const findingCount =
    checks.conflictingDuplicates.findingCount + checks.buildingsBesideUnits.findingCount;
  return (
    <>
      {missingWork && (
        <Notice tone="warning" icon={IoPhonePortraitOutline} title={UNSENT_WORK_TITLE}>
          {missingWork} The report will say so.
        </Notice>
      )}
      {findingCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(findingCount, 'property', 'properties')} may be miscounted.`}
        >
          See “Before you issue” under Next report. You can still issue now.
        </Notice>
      )}
      {jurisdiction.totals.publicDamage > 0 &&
        !(incident.population && incident.perCapitaIndicator) && (
          <Notice
            tone="mutedText"
            icon={IoInformationCircleOutline}
            title="The percent of indicator will be blank."
          >
            An administrator enters the population and the indicator under Setup.
          </Notice>
        )}
    </>
  );
}

interface IssueReportDialogProps {
  preview: ReportPreview;
  draft: ReportDraft | undefined;
  onDraftChange: (draft: ReportDraft) => void;
  onIssued: () => void;
  onClose: () => void;
}

export function IssueReportDialog({
  preview,
  draft,
  onDraftChange,
  onIssued,
  onClose,
}: IssueReportDialogProps): ReactNode {
  const { incident, callbackName, callbackPhone, previousNumber } = preview;
  const { totals, breakdown } = preview.jurisdiction;
  // The number stays fixed, so that the server refuses the request if another user issues it first.
  const [previewedNumber] = useState(preview.number);
  // For the same reason, the question stays once it has been asked.
  const [hasQuestion, setHasQuestion] = useState(false);
  if (preview.needsLastSentNumber && !hasQuestion) setHasQuestion(true);
  const answerSchema: z.ZodType<number | undefined, string> = hasQuestion
    ? countInputSchema.pipe(createLastSentNumberSchema(previousNumber))
    : z.string().transform(() => undefined);
  const formSchema = reportInputSchema.extend({ lastSentNumber: answerSchema });
  const { user } = useSession();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: draft ?? {
      lastSentNumber: '',
      narrative: '',
      callbackName: callbackName ?? '',
      callbackPhone: callbackPhone ? formatCallbackPhone(callbackPhone) : '',
    },
  });
  const answer = answerSchema.safeParse(
    useWatch({ control: form.control, name: 'lastSentNumber' }),
  );
  const number = answer.data === undefined ? previewedNumber : answer.data + 1;
  const actionLabel = answer.success ? `Issue report ${number}` : 'Issue report';
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type, values }) => {
          if (type === 'change') onDraftChange({ ...values });
        },
      }),
    [form, onDraftChange],
  );
  const { mutateAsync } = useApiMutation('issueReport', {
    hasInlineError: true,
    getSuccessMessage: report => `Report ${report.number} is issued.`,
    onSuccess: onIssued,
  });
  const issueReport = (input: z.output<typeof formSchema>): Promise<unknown> =>
    mutateAsync({
      params: { id: incident.id },
      body: { ...input, number, timeZone: getLocalTimeZone() },
      timeoutMs: ISSUE_TIMEOUT_MS,
    });

  return (
    <FormDialog
      title={`${actionLabel}?`}
      submitLabel={actionLabel}
      form={form}
      onSubmit={issueReport}
      onClose={onClose}
    >
      <Text>
        It will state damage to{' '}
        <strong>{formatCount(sumDesignations(breakdown.countsByGroup.homes), 'home')}</strong>,{' '}
        <strong>{formatCount(totals.business, 'business', 'businesses')}</strong> and{' '}
        <strong>{formatCount(totals.public_infrastructure, 'public site')}</strong>, prepared by{' '}
        {user.displayName}. An issued report never changes; later work goes into the next one.
      </Text>
      {hasQuestion && (
        <TextInput
          data-autofocus
          label="Last report number sent"
          description={`The database was restored or moved, and ${
            previousNumber
              ? `its last report is number ${previousNumber}. Check your sent mail for later ones.`
              : 'it has no report of this incident. Check your sent mail, and enter 0 for none.'
          }`}
          inputMode="numeric"
          autoComplete="off"
          {...getFieldProps(form, 'lastSentNumber')}
        />
      )}
      <IssueWarnings preview={preview} />
      <Textarea
        data-autofocus={!hasQuestion || undefined}
        label="Situation (optional)"
        description={`What happened and what you need, in up to ${LIMITS.reportNarrativeLength} characters. Name no residents.`}
        rows={4}
        {...getFieldProps(form, 'narrative')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label="Callback name (optional)"
          placeholder={user.displayName}
          {...getFieldProps(form, 'callbackName')}
        />
        <TextInput
          label="Callback phone (optional)"
          type="tel"
          {...getFieldProps(form, 'callbackPhone')}
        />
      </SimpleGrid>
    </FormDialog>
  );
}
