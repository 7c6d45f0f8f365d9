/** Runs in the page. Returns visible text that crosses a side of the window and cannot be scrolled to. */
export function findOverflowingText() {
  function isInHorizontalScroller(element) {
    return (
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  return [...document.querySelectorAll('[dir="auto"]')]
    .filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden="true"]'),
    )
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
    })
    .map(element => element.textContent);
}
