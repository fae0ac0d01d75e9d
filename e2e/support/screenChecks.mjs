// Checks that every screen must pass, in any state.
const MIN_TARGET_SIZE = 44;
const ROUNDING_TOLERANCE = 1;

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
].join();

const RAW_TEXT_PATTERNS = [
  /\b(undefined|null|NaN|Invalid date)\b|\[object /,
  // An unfilled placeholder or an unparsed tag of a translation.
  /\{\{|<\/?\w+\/?>/,
  // An enum value.
  /\b[a-z]+(_[a-z\d]+)+\b/,
  // A translation key.
  /\b[a-z]\w+(\.[a-z]\w+)+\b/,
];

const EXPECTED_LOG_PATTERNS = [
  // Chromium logs each refused or aborted request, also when the app handles it.
  /^Failed to load resource.*(status of 4\d\d|ERR_FAILED)/,
  /^BackHandler is not supported on web/,
];

/** Runs in the page. The screens behind the current one stay mounted, under `aria-hidden`. */
function describeElements(controlSelector) {
  const isInsideHorizontalScroller = ({ parentElement }) =>
    parentElement !== null &&
    (window.getComputedStyle(parentElement).overflowX === 'auto' ||
      parentElement.querySelector(':scope > [data-testid=map]') !== null ||
      isInsideHorizontalScroller(parentElement));
  const getScrollRange = ({ parentElement }) => {
    if (parentElement === null) {
      return { up: 0, down: 0 };
    }
    const { scrollTop, scrollHeight, clientHeight } = parentElement;
    return window.getComputedStyle(parentElement).overflowY === 'auto'
      ? { up: scrollTop, down: scrollHeight - clientHeight - scrollTop }
      : getScrollRange(parentElement);
  };
  const getOwnText = ({ childNodes }) => [...childNodes].map(node => node.nodeValue).join('');

  const elements = [
    ...document.querySelectorAll('#root :not([aria-hidden=true], [aria-hidden=true] *)'),
  ]
    .filter(element => element.matches(controlSelector) || element.ariaLabel || getOwnText(element))
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .map(element => ({
      label: element.ariaLabel ?? element.textContent,
      texts: [getOwnText(element), element.ariaLabel, element.placeholder, element.value],
      bounds: element.getBoundingClientRect().toJSON(),
      isControl: element.matches(controlSelector),
      isInline: window.getComputedStyle(element).display === 'inline',
      isLoadingIndicator: element.role === 'progressbar',
      scrollRange: getScrollRange(element),
      canScrollSideways: isInsideHorizontalScroller(element),
    }));
  // A string crosses to Node several times faster than the same objects.
  return JSON.stringify(elements);
}

function isUnlabelledControl({ isControl, label }) {
  return isControl && !/[\p{L}\p{N}]/u.test(label);
}

// WCAG 2.5.5 exempts a link inside a sentence.
function isSmallTarget({ isControl, isInline, bounds }) {
  const size = Math.round(Math.min(bounds.width, bounds.height));
  return isControl && !isInline && size < MIN_TARGET_SIZE;
}

function overflowsScreen({ canScrollSideways, bounds }, { viewport }) {
  const overflow = Math.max(-bounds.left, bounds.right - viewport.width);
  return !canScrollSideways && overflow > ROUNDING_TOLERANCE;
}

// Content may pass under a bar if scrolling brings it clear. A backdrop spans the screen's width.
function isUnderSystemBar({ bounds, scrollRange, ...element }, { viewport, insets }) {
  const isExempt =
    element.isLoadingIndicator || element.canScrollSideways || bounds.width === viewport.width;
  const topOverlap = insets.top - (bounds.top + scrollRange.up);
  const bottomOverlap = bounds.bottom - scrollRange.down - (viewport.height - insets.bottom);
  return !isExempt && Math.max(topOverlap, bottomOverlap) > ROUNDING_TOLERANCE;
}

function hasRawText({ texts }) {
  return RAW_TEXT_PATTERNS.some(pattern => pattern.test(texts.join(' ')));
}

const CHECKS = {
  'Control without a label': isUnlabelledControl,
  [`Touch target under ${MIN_TARGET_SIZE}`]: isSmallTarget,
  'Horizontal overflow': overflowsScreen,
  'Under a system bar': isUnderSystemBar,
  'Raw key or value': hasRawText,
};

/** Returns one description per failed check of an element on the current screen of `phone`. */
export async function listScreenDefects(page, phone) {
  const elements = JSON.parse(await page.evaluate(describeElements, CONTROL_SELECTOR));

  return Object.entries(CHECKS).flatMap(([description, hasDefect]) =>
    elements
      .filter(element => hasDefect(element, phone))
      .map(({ label }) => `${description}: "${label}"`),
  );
}

/** Returns an array that receives the console errors and uncaught errors of `page`. */
export function collectPageErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    const isExpected = EXPECTED_LOG_PATTERNS.some(pattern => pattern.test(message.text()));
    if (message.type() === 'error' && !isExpected) {
      errors.push(message.text());
    }
  });
  return errors;
}
