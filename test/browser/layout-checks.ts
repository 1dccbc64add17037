// These functions run inside the page.

/**
 * Scales text as a phone's font setting does, which a browser cannot: each text grows by
 * `fontScale`, up to the `maxFontSizeMultiplier` of its component.
 */
export function applyFontScale(fontScale) {
  for (const element of document.querySelectorAll('[dir="auto"], input, textarea')) {
    if (element.dataset.isScaled) continue;
    const hostFiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    let scale = fontScale;
    for (let fiber = hostFiber.return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps ?? {};
      scale = allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier);
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.isScaled = 'true';
  }
}

/** Lists texts that overflow a box that does not scroll, and optionally words split across lines. */
export function findClippedTexts({ reportsSplitWords }) {
  function isClipped(element, textBox, overflowProperty, startSide, endSide) {
    for (let parent = element; parent !== document.body; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (['auto', 'scroll'].includes(style[overflowProperty])) return false;
      const box = parent.getBoundingClientRect();
      if (style.display === 'contents') continue;
      if (textBox[startSide] < box[startSide] - 3 || textBox[endSide] > box[endSide] + 3)
        return true;
      if (style.position === 'fixed') return false;
    }
    return false;
  }

  const clippedTexts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const isIntentionalExcerpt = getComputedStyle(element).webkitLineClamp !== 'none';
    if (
      !element.checkVisibility() ||
      element.closest('[aria-hidden="true"]') ||
      isIntentionalExcerpt
    )
      continue;

    for (const word of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const box = range.getBoundingClientRect();
      const isSplit = reportsSplitWords && range.getClientRects().length > 1;
      if (
        isSplit ||
        isClipped(element, box, 'overflowX', 'left', 'right') ||
        isClipped(element, box, 'overflowY', 'top', 'bottom')
      ) {
        clippedTexts.push(word[0]);
      }
    }
  }
  return clippedTexts;
}

export function findSmallTargets() {
  const selector =
    '[role="button"], [role="tab"], [role="radio"], [role="checkbox"], input, textarea';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && element.ariaLabel !== 'Developer panel')
    .filter((element) => {
      // The touch target of a switch is its whole row.
      const target =
        element.role === 'switch' ? element.parentElement.closest('[tabindex]') : element;
      const { width, height } = target.getBoundingClientRect();
      return width < 47.5 || height < 47.5;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}
