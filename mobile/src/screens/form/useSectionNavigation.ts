import {
  FORM_SECTION_IDS,
  FORM_SECTIONS,
  type FormSectionId,
  type VisibleFieldName,
} from '@aftermark/domain';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SIZES, SPACING } from '../../theme';

/** Keeps the section's title or the previous field in view above an invalid field. */
const ERROR_SCROLL_MARGIN = SIZES.header * 4;
/** The screen's padding exceeds the gap between sections, and would show the edge of the one above. */
const SECTION_SCROLL_MARGIN = SPACING.md - SPACING.lg;

type AnchorKey = `section:${FormSectionId}` | `field:${VisibleFieldName}`;

export interface SectionNavigation {
  openSectionId: FormSectionId | null;
  scrollRef: RefObject<ScrollView | null>;
  /** The first child of the scroll view. Anchors are measured against it. */
  contentRef: RefObject<View | null>;
  setAnchor(key: AnchorKey, view: View | null): void;
  toggleSection(id: FormSectionId): void;
  openSectionAfter(id: FormSectionId): void;
  scrollToField(name: VisibleFieldName): void;
  /** Opens the section of the first field in `errors` and scrolls to that field. */
  showFirstError(errors: Partial<Record<string, unknown>>): void;
}

export function getAdjacentSectionId(id: FormSectionId, offset: 1 | -1): FormSectionId | undefined {
  return FORM_SECTION_IDS[FORM_SECTION_IDS.indexOf(id) + offset];
}

/** One section is open at a time. `onSectionChange` runs whenever that section changes. */
export function useSectionNavigation(
  initialSectionId: FormSectionId | null,
  onSectionChange: () => void,
): SectionNavigation {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [anchors] = useState(() => new Map<AnchorKey, View | null>());
  const [openSectionId, setOpenSectionId] = useState(initialSectionId);
  const [scrollTarget, setScrollTarget] = useState<{ key: AnchorKey; margin: number } | null>(null);

  useEffect(() => {
    if (!scrollTarget) return undefined;
    // The scroll view has its new content size one frame after a section opens.
    const frameId = requestAnimationFrame(() => {
      if (!contentRef.current) return;
      anchors.get(scrollTarget.key)?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y - scrollTarget.margin),
          animated: !isMotionReduced,
        }),
      );
    });
    return () => cancelAnimationFrame(frameId);
  }, [anchors, scrollTarget, isMotionReduced]);

  function openSection(id: FormSectionId | null): void {
    Keyboard.dismiss();
    onSectionChange();
    setOpenSectionId(id);
    if (id)
      setScrollTarget({
        key: `section:${getAdjacentSectionId(id, -1) ?? id}`,
        margin: SECTION_SCROLL_MARGIN,
      });
  }

  return {
    openSectionId,
    scrollRef,
    contentRef,
    setAnchor: (key, view) => void anchors.set(key, view),
    toggleSection: id => openSection(id === openSectionId ? null : id),
    openSectionAfter: id => openSection(getAdjacentSectionId(id, 1) ?? null),
    scrollToField: name => setScrollTarget({ key: `field:${name}`, margin: 0 }),
    showFirstError(errors) {
      for (const id of FORM_SECTION_IDS) {
        const invalidName = FORM_SECTIONS[id].fieldNames.find(name => errors[name]);
        if (!invalidName) continue;
        openSection(id);
        setScrollTarget({ key: `field:${invalidName}`, margin: ERROR_SCROLL_MARGIN });
        return;
      }
    },
  };
}
