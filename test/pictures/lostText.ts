import type { Page } from '@playwright/test';

/** Runs in the page. */
function findLostText(): string[] {
  const SLACK = 2;
  const CLEAR = 'rgba(0, 0, 0, 0)';
  /** A longer run of letters may break wherever it must. */
  const WORD = /(?<=^|\s)\p{L}{2,16}(?=$|[\s,.:]( |$)|\s)/gu;

  function rectsOf(node: Node, from = 0, until = node.textContent?.length ?? 0) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, until);
    return [...range.getClientRects()];
  }

  /** Whether the text leaves a box that clips it or is drawn around it, along an axis that does not scroll. */
  function escapes(text: DOMRect, element: Element, axis: 'X' | 'Y'): boolean {
    const [from, until] = axis === 'X' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      const overflow = style[`overflow${axis}`];
      if (overflow === 'auto' || overflow === 'scroll') return false;
      const isBox = overflow === 'hidden' || style.backgroundColor !== CLEAR;
      const box = parent.getBoundingClientRect();
      if (isBox && (text[from] < box[from] - SLACK || text[until] > box[until] + SLACK)) return true;
      // Something that slides, such as the timetable's ruler, is meant to pass out of view.
      if (axis === 'Y' && parent.style.transform) return false;
    }
    return false;
  }

  /** Text in a browser is not positioned, so a box before it can cover it. On a phone the text would lie on top. */
  function isCovered(text: DOMRect, element: HTMLElement): boolean {
    const isPainted = (box: Element) =>
      box.matches('svg *, img') || getComputedStyle(box).backgroundColor !== CLEAR;
    const countCovers = () =>
      [0.25, 0.75].flatMap((share) => {
        const layers = document.elementsFromPoint(
          text.left + text.width * share,
          text.top + text.height * share,
        );
        return layers.slice(0, Math.max(0, layers.indexOf(element))).filter(isPainted);
      }).length;
    const covers = countCovers();
    if (covers === 0 || getComputedStyle(element).position !== 'static') return false;
    element.style.position = 'relative';
    const coversOnAPhone = countCovers();
    element.style.position = '';
    return coversOnAPhone < covers;
  }

  function faultOf(node: Node, element: HTMLElement): string | undefined {
    // A heading that is there only for screen readers.
    if (element.offsetWidth <= 1) return undefined;
    if (getComputedStyle(element).overflowX !== 'visible' && !element.matches('textarea')) {
      const isShortened =
        element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + SLACK;
      // A preview may end in an ellipsis, since a tap shows the rest.
      if (isShortened) return element.closest('[role=button], [role=link]') ? undefined : 'cut off';
    }
    const text = element.getBoundingClientRect();
    if (escapes(text, element, 'X') || escapes(text, element, 'Y')) return 'runs out of its box';
    if (isCovered(text, element)) return 'lies under a box';
    const isBroken = [...(node.textContent ?? '').matchAll(WORD)].some(
      ({ index, 0: word }) => rectsOf(node, index, index + word.length).length > 1,
    );
    return isBroken ? 'breaks inside a word' : undefined;
  }

  const faults = new Set<string>();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const element = node.parentElement;
    const hasWords = /[\p{L}\d]/u.test(node.textContent ?? '');
    if (!hasWords || !element?.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
    const fault = faultOf(node, element);
    if (fault) faults.add(`“${element.innerText.slice(0, 60)}” ${fault}`);
  }
  return [...faults];
}

/** Text that is cut off or covered, runs out of its box or the screen, or has too little room for its words. */
export const lostText = (page: Page): Promise<string[]> =>
  // tsx wraps each named function in `__name`, which the page lacks.
  page.evaluate(`((__name) => (${findLostText.toString()})())((named) => named)`);
