/**
 * Wraps the handler of a button whose action opens the next item. The second click of a double
 * click would otherwise act on that item.
 */
export function ignoreRepeatClicks(
  handleClick: () => void,
): (event: Pick<UIEvent, 'detail'>) => void {
  return ({ detail: clickCount }) => {
    if (clickCount <= 1) handleClick();
  };
}
