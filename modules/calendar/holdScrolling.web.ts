let isScrollingHeld = false;

export function holdScrolling(isHeld: boolean): void {
  isScrollingHeld = isHeld;
}

function refuseScroll(event: TouchEvent) {
  if (isScrollingHeld) event.preventDefault();
}

/** The browser lets a listener stop scrolling only if it was there before the touch began. */
export function prepareToHoldScrolling(): () => void {
  document.addEventListener('touchmove', refuseScroll, { passive: false });
  return () => document.removeEventListener('touchmove', refuseScroll);
}
