import {
  FORM_SECTION_IDS,
  FORM_SECTIONS,
  type FormSectionId,
  type VisibleFieldName,
} from '@aftermark/domain';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Dimensions, Keyboard, type ScrollView, type View } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { SPACING } from '../../theme';

/** The screen's padding exceeds the gap between sections, and would show the edge of the one above. */
const SCROLL_OFFSET = SPACING.lg - SPACING.md;
/** The lowest position, as a fraction of the window's height, of the top of a section that opens. */
const MAX_SECTION_TOP_RATIO = 0.3;
/** The same for the bottom of an invalid field, where its message is. */
const MAX_ERROR_BOTTOM_RATIO = 0.75;

type AnchorKey = `section:${FormSectionId}` | `field:${VisibleFieldName}` | 'actions';

interface ScrollTarget {
  /** Scrolls to the top of the view. */
  topKey: AnchorKey;
  /** Takes precedence when the content under `topKey` would push it out of view. */
  visibleKey?: AnchorKey;
}

export interface SectionNavigation {
  openSectionId: FormSectionId | null;
  scrollRef: RefObject<ScrollView | null>;
  /** The first child of the scroll view. Anchors are measured against it. */
  contentRef: RefObject<View | null>;
  setAnchor(key: AnchorKey, view: View | null): void;
  toggleSection(id: FormSectionId): void;
  openSectionAfter(id: FormSectionId): void;
  scrollToField(name: VisibleFieldName): void;
  scrollToActions(): void;
  /** Opens the section of the first field in `errors` and scrolls to that field. */
  showFirstError(errors: Partial<Record<string, unknown>>): void;
}

export function getAdjacentSectionId(id: FormSectionId, offset: 1 | -1): FormSectionId | undefined {
  return FORM_SECTION_IDS[FORM_SECTION_IDS.indexOf(id) + offset];
}

function getMinScrollY(key: AnchorKey, y: number, height: number): number {
  const windowHeight = Dimensions.get('window').height;
  return key.startsWith('section:')
    ? y - MAX_SECTION_TOP_RATIO * windowHeight
    : y + height - MAX_ERROR_BOTTOM_RATIO * windowHeight;
}

/** One section is open at a time. `onSectionChange` runs whenever that section changes. */
export function useSectionNavigation(
  initialSectionId: FormSectionId | null,
  onSectionChange: () => void,
): SectionNavigation {
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [anchors] = useState(() => new Map<AnchorKey, View | null>());
  const [openSectionId, setOpenSectionId] = useState(initialSectionId);
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget | null>(null);

  useEffect(() => {
    if (!scrollTarget) return undefined;
    const { topKey, visibleKey } = scrollTarget;

    function measureAnchor(key: AnchorKey, onMeasure: (y: number, height: number) => void): void {
      if (!contentRef.current) return;
      anchors
        .get(key)
        ?.measureLayout(contentRef.current, (_x, y, _width, height) => onMeasure(y, height));
    }

    function scrollToY(y: number): void {
      scrollRef.current?.scrollTo({ y: y + SCROLL_OFFSET, animated: !isMotionReduced });
    }

    // The scroll view has its new content size one frame after a section opens.
    const frameId = requestAnimationFrame(() =>
      measureAnchor(topKey, topY => {
        if (!visibleKey) return scrollToY(topY);
        measureAnchor(visibleKey, (y, height) =>
          scrollToY(Math.max(topY, getMinScrollY(visibleKey, y, height))),
        );
      }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [anchors, scrollTarget, isMotionReduced]);

  function openSection(id: FormSectionId | null): void {
    Keyboard.dismiss();
    onSectionChange();
    setOpenSectionId(id);
    if (!id) return;
    const topId = getAdjacentSectionId(id, -1) ?? id;
    setScrollTarget({ topKey: `section:${topId}`, visibleKey: `section:${id}` });
  }

  return {
    openSectionId,
    scrollRef,
    contentRef,
    setAnchor: (key, view) => void anchors.set(key, view),
    toggleSection: id => openSection(id === openSectionId ? null : id),
    openSectionAfter: id => openSection(getAdjacentSectionId(id, 1) ?? null),
    scrollToField: name => setScrollTarget({ topKey: `field:${name}` }),
    scrollToActions: () => setScrollTarget({ topKey: 'actions' }),
    showFirstError(errors) {
      for (const id of FORM_SECTION_IDS) {
        const invalidName = FORM_SECTIONS[id].fieldNames.find(name => errors[name]);
        if (!invalidName) continue;
        openSection(id);
        setScrollTarget({ topKey: `section:${id}`, visibleKey: `field:${invalidName}` });
        return;
      }
    },
  };
}
