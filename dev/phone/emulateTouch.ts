const MIN_DRAG_DISTANCE_PX = 8;
const INPUT_SELECTOR = 'input, textarea, select';

/** Returns `null` inside a view that handles its own gestures, such as a map. */
function findScrollContainer(element: Element | null, isHorizontal: boolean): Element | null {
  if (!element) return null;
  const { touchAction, overflowX, overflowY } = getComputedStyle(element);
  if (touchAction === 'none') return null;
  const isScrollable = ['auto', 'scroll'].includes(isHorizontal ? overflowX : overflowY);
  return isScrollable ? element : findScrollContainer(element.parentElement, isHorizontal);
}

/** Makes the mouse act as a finger: a drag scrolls, and pressing a control keeps the focus. */
export function emulateTouch(): void {
  let press: MouseEvent | null = null;
  let drag: { container: Element | null } | null = null;

  function handleMouseDown(event: MouseEvent): void {
    const target = event.target as Element;
    drag = null;
    press = target.closest(INPUT_SELECTOR) ? null : event;
    // A blur can insert a field's error, which would move the control before the release.
    if (press && getComputedStyle(target).cursor === 'pointer') event.preventDefault();
  }

  function handleMouseMove(event: MouseEvent): void {
    if (!press || event.buttons !== 1) return;
    const distanceX = Math.abs(event.clientX - press.clientX);
    const distanceY = Math.abs(event.clientY - press.clientY);
    if (!drag && Math.max(distanceX, distanceY) >= MIN_DRAG_DISTANCE_PX) {
      drag = { container: findScrollContainer(press.target as Element, distanceX > distanceY) };
    }
    if (!drag?.container) return;
    drag.container.scrollBy(-event.movementX, -event.movementY);
    if (getSelection()?.type === 'Range') getSelection()?.removeAllRanges();
  }

  function handleClick(event: MouseEvent): void {
    if (drag?.container) event.stopPropagation();
    drag = null;
  }

  addEventListener('mousedown', handleMouseDown, { capture: true });
  addEventListener('mousemove', handleMouseMove, { capture: true });
  addEventListener('click', handleClick, { capture: true });
}
