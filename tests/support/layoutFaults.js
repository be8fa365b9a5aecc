/** Runs in the page: text that is cut, broken inside a word or untranslated, and controls that are small or lost. */
export function layoutFaults() {
  const faults = [];
  const scrolls = (element, axis) =>
    element && (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility() || element.id === 'announcer') continue;
    if (/\[missing|%{|undefined|NaN/.test(node.data)) faults.push(`untranslated: ${node.data}`);
    if (getComputedStyle(element).overflow !== 'visible' && element.scrollHeight > element.clientHeight + 2)
      faults.push(`cut: ${node.data}`);
    const frame = (element.closest('button') ?? document.body).getBoundingClientRect();
    for (const word of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lines.length > 1) faults.push(`broken: ${word[0]}`);
      const sticksOut = lines.some(({ left, right }) => left < frame.left || right > frame.right);
      if (sticksOut && !scrolls(element, 'overflowX')) faults.push(`outside: ${word[0]}`);
    }
  }
  for (const control of document.querySelectorAll(
    'button, input, [role][tabindex="0"]:not([role=dialog], [role=presentation])',
  )) {
    if (!control.checkVisibility()) continue;
    const { width, height, bottom } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.innerText;
    if (Math.min(width, height) < 47.9) faults.push(`small: ${name}`);
    if (bottom > innerHeight + 1 && !scrolls(control, 'overflowY')) faults.push(`off screen: ${name}`);
  }
  return faults;
}
