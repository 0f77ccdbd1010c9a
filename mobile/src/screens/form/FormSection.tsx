import {
  FORM_SECTION_IDS,
  FORM_SECTIONS,
  summarizeSection,
  type FormSectionId,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, Button, Caption, Card, Column, Icon, Row, Touchable } from '../../components/ui';
import { useMunicipalityName } from '../../hooks/useReferenceData';
import { useIsLargeText } from '../../hooks/useTextScale';
import { createCircleStyle, createStylesHook, SIZES, SPACING, useAppTheme } from '../../theme';
import { useAssessmentForm } from './FormContext';
import { getAdjacentSectionId } from './useSectionNavigation';

type SectionStatus = 'open' | 'blank' | 'complete' | 'invalid';

interface FormSectionProps {
  id: FormSectionId;
  /** Replaces the summary of the section's fields. */
  summary?: string | null;
  /** Set by a section with required fields, to whether any of them is blank. */
  isIncomplete?: boolean;
  children: ReactNode;
}

const MARKER_COLORS = {
  open: 'accent',
  blank: 'border',
  complete: 'success',
  invalid: 'error',
} as const;

function SectionMarker({ id, status }: { id: FormSectionId; status: SectionStatus }): ReactNode {
  const backgroundColor = useAppTheme().colors[MARKER_COLORS[status]];
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor }]}>
      {status === 'complete' || status === 'invalid' ? (
        <Icon name={status === 'complete' ? 'checkmark' : 'alert'} size="sm" color="onAccent" />
      ) : (
        <AppText
          aria-hidden
          variant="captionStrong"
          color={status === 'open' ? 'onAccent' : 'text'}
          allowFontScaling={false}
        >
          {FORM_SECTION_IDS.indexOf(id) + 1}
        </AppText>
      )}
    </View>
  );
}

export function PrivacyNote(): ReactNode {
  return (
    <Row>
      <Icon name="lock-closed-outline" size="xs" />
      <Caption>Only you, reviewers and administrators see this.</Caption>
    </Row>
  );
}

export function FormSection({
  id,
  summary: customSummary,
  isIncomplete,
  children,
}: FormSectionProps): ReactNode {
  const { form, fields, openSectionId, toggleSection, openSectionAfter, setAnchor } =
    useAssessmentForm();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { title, fieldNames } = FORM_SECTIONS[id];
  const { errors } = useFormState({ control: form.control, name: fieldNames, exact: true });
  const municipalityName = useMunicipalityName(fields.municipalityId);

  const isOpen = openSectionId === id;
  const nextId = getAdjacentSectionId(id, 1);
  const error = fieldNames.map(name => errors[name]?.message).find(Boolean);
  const summary = customSummary ?? summarizeSection(id, { ...fields, municipalityName });
  const caption = error ?? summary ?? (isIncomplete ? 'Required' : 'Optional');
  const closedStatus = summary && !isIncomplete ? 'complete' : 'blank';
  const validStatus = isOpen ? 'open' : closedStatus;

  return (
    <View ref={view => setAnchor(`section:${id}`, view)} collapsable={false}>
      <Card
        role="group"
        aria-label={`${title} section`}
        style={[styles.card, Boolean(error) && styles.invalidCard]}
      >
        <Touchable
          aria-label={error ? `${title}, needs attention: ${error}` : `${title}, ${caption}`}
          aria-expanded={isOpen}
          onPress={() => toggleSection(id)}
          style={styles.header}
        >
          <SectionMarker id={id} status={error ? 'invalid' : validStatus} />
          <Column isFlexible>
            <AppText variant="largeStrong">{title}</AppText>
            {!isOpen && (
              <AppText variant="caption" color={error ? 'error' : 'mutedText'}>
                {caption}
              </AppText>
            )}
          </Column>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
        {isOpen && (
          <Column gap="md" style={[styles.body, isLargeText && styles.denseBody]}>
            {children}
            {nextId && (
              <Button
                label={`Next: ${FORM_SECTIONS[nextId].title}`}
                icon="arrow-down"
                variant="text"
                onPress={() => openSectionAfter(id)}
              />
            )}
          </Column>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  invalidCard: { borderColor: colors.error },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  marker: createCircleStyle(SIZES.stepMarker),
  body: { padding: SPACING.md, paddingTop: 0 },
  denseBody: { paddingHorizontal: SPACING.sm },
}));
