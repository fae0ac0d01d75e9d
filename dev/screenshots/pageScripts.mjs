// These functions run in the page, so they can use nothing from this module's scope.

/** Playwright's clock would also replace timers and animation frames, which then lag. */
export function setCurrentTime(now) {
  const SystemDate = Date;
  const offsetMs = now - SystemDate.now();
  window.Date = class extends SystemDate {
    constructor(...args) {
      super(...(args.length > 0 ? args : [Date.now()]));
    }

    static now() {
      return SystemDate.now() + offsetMs;
    }
  };
}

/** Keeps a toast on the screen, and a stalled request pending, until all variants are captured. */
export function disableLongTimers() {
  const MAX_DELAY_MS = 3000;
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs > MAX_DELAY_MS ? undefined : setTimeout(callback, delayMs, ...args);
}

export function setTextSize(percentage) {
  document.body.style.textSizeAdjust = `${percentage}%`;
}

/** Reuses the key of the current route, so that the stack runs no transition. */
export function replaceRootRoute(route) {
  const { navigationRef } = window.preview;
  const [{ key }] = navigationRef.getRootState().routes;
  navigationRef.resetRoot({ routes: [{ ...route, key }] });
}

/** Ignores the spinner at the end of a paged list while it is below the screen. */
export function isLoadingIndicatorVisible() {
  const container = document.querySelector('[role=dialog]') ?? document.body;
  const indicators = container.querySelectorAll('[role=progressbar]:not([aria-hidden=true] *)');
  return [...indicators].some(element => element.getBoundingClientRect().top < window.innerHeight);
}

export async function waitForStableDom() {
  const STABLE_FRAME_COUNT = 3;
  let remainingFrameCount = STABLE_FRAME_COUNT;
  const observer = new window.MutationObserver(() => {
    remainingFrameCount = STABLE_FRAME_COUNT;
  });

  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (remainingFrameCount-- > 0) {
    // react-native-web reports a layout in a timer that follows the frame.
    await new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
  }
  observer.disconnect();
}

/** Scrolls the open dialog or the current screen. Returns whether the offset changed. */
export function scrollToPage(pageIndex) {
  // Pages overlap, so that a pinned header or the tab bar hides no content in all of them.
  const PAGE_HEIGHT_RATIO = 0.8;
  const container = document.querySelector('[role=dialog]') ?? document.body;
  const scroller = [...container.querySelectorAll('div:not([aria-hidden=true] *)')].find(
    element =>
      element.scrollHeight > element.clientHeight &&
      window.getComputedStyle(element).overflowY === 'auto',
  );
  if (!scroller) {
    return false;
  }
  const previousOffset = scroller.scrollTop;
  scroller.scrollTop = pageIndex * scroller.clientHeight * PAGE_HEIGHT_RATIO;
  return scroller.scrollTop !== previousOffset;
}
