import { MEDIUM_PHONE, SMALL_PHONE } from '../../e2e/support/phones.mjs';

const LARGE_TEXT_PERCENTAGE = 130;
const NAME_FILTER = new RegExp(process.env.VARIANT ?? '');

function createVariant(colorScheme, language, phone, { suffix, ...options } = {}) {
  const name = [colorScheme, language, phone.viewport.width, suffix].filter(Boolean).join('-');
  return { name, colorScheme, language, phone, textPercentage: 100, ...options };
}

function selectVariants(variants) {
  return variants.filter(variant => NAME_FILTER.test(variant.name));
}

const largeText = { suffix: 'large-text', textPercentage: LARGE_TEXT_PERCENTAGE };

// Neighbours differ in as few settings as possible, since a change of theme or language is slow.
export const STANDARD_VARIANTS = selectVariants([
  createVariant('light', 'en', MEDIUM_PHONE),
  createVariant('dark', 'en', MEDIUM_PHONE),
  createVariant('dark', 'hi', MEDIUM_PHONE, { isScrolled: true }),
  createVariant('light', 'hi', MEDIUM_PHONE),
  createVariant('light', 'en', SMALL_PHONE, { isScrolled: true }),
  createVariant('light', 'en', SMALL_PHONE, largeText),
  createVariant('dark', 'en', SMALL_PHONE),
  createVariant('dark', 'hi', SMALL_PHONE),
  createVariant('light', 'hi', SMALL_PHONE),
  createVariant('light', 'hi', SMALL_PHONE, largeText),
]);

export const LONG_NAME_VARIANTS = selectVariants([
  createVariant('light', 'en', SMALL_PHONE, { suffix: 'long-names', isScrolled: true }),
]);
