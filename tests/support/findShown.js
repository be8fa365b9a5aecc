/** Runs in the page: what is on screen for a test id, or for `=name`, a control with that text or label. */
export function findShown(target) {
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1);
  const isShown = (element) => element.checkVisibility();
  if (!target.startsWith('='))
    return [...document.querySelectorAll(`[data-testid="${target}"]`)].filter(isShown);
  const name = target.slice(1);
  const hasName = (element) => element.ariaLabel === name || element.innerText.split('\n').includes(name);
  return [...(scope ?? document).querySelectorAll('button, input, [role][tabindex]:not([role=dialog])')]
    .filter(isShown)
    .filter(hasName);
}
