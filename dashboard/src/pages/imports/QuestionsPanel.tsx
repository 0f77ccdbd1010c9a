import type { ImportAnswers, ImportQuestion } from '@aftermark/domain';
import { Radio, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../../components/Panel';

const ANSWER_TEXTS: {
  [Name in keyof Required<ImportAnswers>]: Record<
    NonNullable<ImportAnswers[Name]>,
    [label: string, description: string]
  >;
} = {
  sameAddress: {
    separate: ['Separate structures', 'Each row counts, as in an inspection list.'],
    repeats: ['Repeats', 'The rows of one address count as one property.'],
  },
  dateOrder: {
    month_first: ['Month first', '7/11/2024 is July 11.'],
    day_first: ['Day first', '7/11/2024 is November 7.'],
  },
  percentScale: {
    fraction: ['A fraction', '1 is 100%, as in Excel’s percent cells.'],
    percent: ['A percent', '1 is 1%.'],
  },
  depthUnit: {
    inches: ['Inches', '3 is 3 inches.'],
    feet: ['Feet', '3 is 36 inches.'],
  },
  similarRows: {
    changed: ['Changed rows', 'Each replaces the earlier row. You can make exceptions below.'],
    new: ['New rows', 'Each is another structure or visit, and gets the duplicate check.'],
  },
  missingRows: {
    keep: ['Keep counting', 'This file is only a part of the list.'],
    exclude: ['Exclude', 'This file is the whole list. Field visits still count.'],
  },
};

interface QuestionsPanelProps {
  questions: ImportQuestion[];
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

export function QuestionsPanel({ questions, answers, onChange }: QuestionsPanelProps): ReactNode {
  if (questions.length === 0) return null;
  return (
    <Panel title="About this file">
      <Stack gap="lg">
        {questions.map(({ name, message }) => (
          <Radio.Group
            key={name}
            label={message}
            labelProps={{ fw: 400 }}
            value={answers[name] ?? null}
            onChange={answer => onChange({ [name]: answer })}
          >
            <SimpleGrid cols={{ base: 1, sm: 2 }} mt="sm">
              {Object.entries(ANSWER_TEXTS[name]).map(([answer, [label, description]]) => (
                <Radio
                  key={answer}
                  size="md"
                  value={answer}
                  label={<strong>{label}</strong>}
                  description={description}
                />
              ))}
            </SimpleGrid>
          </Radio.Group>
        ))}
      </Stack>
    </Panel>
  );
}
