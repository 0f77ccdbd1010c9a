import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  getGuideStep,
  type Designation,
  type GuideAnswer,
  type GuideCategory,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { DesignationBadge } from '../../../components/assessments';
import {
  AppText,
  BottomSheet,
  Button,
  Caption,
  Card,
  Column,
  RadioRow,
  Row,
} from '../../../components/ui';

interface DesignationGuideSheetProps {
  category: GuideCategory;
  onChoose: (designation: Designation) => void;
  onClose: () => void;
}

interface SuggestionProps extends Pick<DesignationGuideSheetProps, 'onChoose'> {
  designation: Designation | null;
  reason: string;
}

function Suggestion({ designation, reason, onChoose }: SuggestionProps): ReactNode {
  if (designation === null) return <AppText>{reason}</AppText>;
  const label = DESIGNATION_LABELS[designation];
  return (
    <>
      <Card title="Your answers suggest" stripeColor={DESIGNATION_COLORS[designation].background}>
        <Row>
          <AppText variant="title">{label}</AppText>
          <DesignationBadge designation={designation} isLabelHidden />
        </Row>
        <AppText>{reason}</AppText>
      </Card>
      <Button label={`Use ${label}`} onPress={() => onChoose(designation)} />
    </>
  );
}

export function DesignationGuideSheet({
  category,
  onChoose,
  onClose,
}: DesignationGuideSheetProps): ReactNode {
  const [answers, setAnswers] = useState<GuideAnswer[]>([]);
  const step = getGuideStep(category, answers);
  return (
    <BottomSheet isOpen title="Help me choose" icon="help-circle" onClose={onClose}>
      {step.type === 'question' ? (
        <Column gap="sm" role="radiogroup" aria-label={step.question.prompt}>
          <AppText variant="overline" color="mutedText">
            Question {answers.length + 1}
          </AppText>
          <AppText variant="heading" aria-live="polite">
            {step.question.prompt}
          </AppText>
          {step.question.hint && <Caption>{step.question.hint}</Caption>}
          {step.question.answers.map(answer => (
            <RadioRow
              key={answer.label}
              label={answer.label}
              isChecked={false}
              onPress={() => setAnswers([...answers, answer])}
            />
          ))}
        </Column>
      ) : (
        <Suggestion designation={step.designation} reason={step.reason} onChoose={onChoose} />
      )}
      {answers.length > 0 && (
        <Button
          label="Previous question"
          icon="arrow-back"
          variant="text"
          onPress={() => setAnswers(answers.slice(0, -1))}
        />
      )}
    </BottomSheet>
  );
}
