import type { Page } from '@playwright/test';

/** The part of React's fiber that its DevTools hook also reads. */
interface Fiber {
  alternate: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
  memoizedProps: unknown;
  stateNode: unknown;
}

declare const renderedSections: Set<string>;

function installDevToolsHook(): void {
  const renderedSections = new Set<string>();

  function visitFiber(fiber: Fiber): void {
    const { alternate, stateNode } = fiber;
    if (stateNode instanceof Element && fiber.memoizedProps !== alternate?.memoizedProps) {
      const label = stateNode.closest('[aria-label$=" section"]')?.getAttribute('aria-label');
      if (label) renderedSections.add(label.replace(' section', ''));
    }
    if (fiber.child === alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
  }

  Object.assign(globalThis, {
    renderedSections,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_rendererId: number, root: { current: Fiber }) =>
        visitFiber(root.current),
    },
  });
}

/** Reloads `phone` with a hook that records the form sections in which React renders an element. */
export async function startRenderTracking(phone: Page): Promise<void> {
  await phone.addInitScript(installDevToolsHook);
  await phone.reload();
}

/** Returns the titles of the sections that rendered since the previous call. */
export function takeRenderedSections(phone: Page): Promise<string[]> {
  return phone.evaluate(() => {
    const titles = [...renderedSections];
    renderedSections.clear();
    return titles;
  });
}
