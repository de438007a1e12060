/* eslint-env browser */

/** Runs in the page, so it cannot use anything outside its body. Returns one text per problem. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 48;
  const NATIVE_CONTROLS = 'button, input, textarea';
  const problems = new Set();

  function addProblem(element, problem) {
    const name = element.ariaLabel ?? element.textContent;
    problems.add(`"${name.slice(0, 40)}" ${problem}`);
  }

  function checkControl(control) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.matches(`${NATIVE_CONTROLS}, [role]`)) {
      addProblem(control, 'has no role');
    }
    if (!/[\p{L}\p{N}]/u.test(control.ariaLabel ?? control.textContent)) {
      addProblem(control, 'has no accessible name');
    }
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      addProblem(control, `has a target of ${width} × ${height}`);
    }
  }

  function isInHorizontalList({ parentElement: parent }) {
    return (
      parent !== null &&
      (getComputedStyle(parent).overflowX === 'auto' ||
        isInHorizontalList(parent))
    );
  }

  function checkOverflow(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > window.innerWidth + 1;
    const isBox = getComputedStyle(element).display !== 'inline';
    if (isOutside && isBox && !isInHorizontalList(element)) {
      addProblem(element, 'overflows the window');
    }
  }

  function checkWordBreaks(textNode) {
    for (const { 0: word, index } of textNode.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineTops = [...range.getClientRects()].map(({ top }) => top);
      if (new Set(lineTops).size > 1) {
        addProblem(textNode.parentElement, `wraps inside "${word}"`);
      }
    }
  }

  for (const element of document.querySelectorAll('#root *')) {
    if (element.checkVisibility() && !element.closest('[aria-hidden=true]')) {
      checkOverflow(element);
      if (element.matches(`${NATIVE_CONTROLS}, [tabindex="0"]`)) {
        checkControl(element);
      }
      [...element.childNodes]
        .filter(node => node instanceof Text)
        .forEach(checkWordBreaks);
    }
  }
  return [...problems];
}
