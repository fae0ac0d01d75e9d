import {
  findKeyReferences,
  flattenTranslations,
  listTranslationKeys,
} from '../../dev/testing/translationKeys';
import en from './en.json';
import hi from './hi.json';

const MARKUP_PATTERN = /{{\w+}}|<\/?\w+\/?>/g;

const englishTexts = flattenTranslations(en);
const hindiTexts = flattenTranslations(hi);

const subtractKeys = (keys, excludedKeys) => keys.filter(key => !excludedKeys.includes(key));
const getKeyPrefix = key => key.slice(0, key.lastIndexOf('.'));

function extractMarkup(texts) {
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, text.match(MARKUP_PATTERN)?.sort()]),
  );
}

function listPluralKeys(suffix) {
  return Object.keys(englishTexts)
    .filter(key => key.endsWith(suffix))
    .map(key => key.slice(0, -suffix.length));
}

describe('languages', () => {
  it('has Hindi for every English key', () => {
    expect(subtractKeys(Object.keys(englishTexts), Object.keys(hindiTexts))).toEqual([]);
  });

  it('has English for every Hindi key', () => {
    expect(subtractKeys(Object.keys(hindiTexts), Object.keys(englishTexts))).toEqual([]);
  });

  it('uses the same placeholders and tags in both languages', () => {
    expect(extractMarkup(hindiTexts)).toEqual(extractMarkup(englishTexts));
  });

  it('has both forms of every plural', () => {
    expect(listPluralKeys('_one')).toEqual(listPluralKeys('_other'));
  });
});

describe('source code', () => {
  const definedKeys = listTranslationKeys(en);
  const references = findKeyReferences(Object.keys(en));

  it('refers only to defined keys', () => {
    expect(subtractKeys(references.keys, definedKeys)).toEqual([]);
  });

  it('builds keys only from defined prefixes', () => {
    expect(subtractKeys(references.prefixes, definedKeys.map(getKeyPrefix))).toEqual([]);
  });

  it('refers to every defined key', () => {
    const staticKeys = definedKeys.filter(key => !references.prefixes.includes(getKeyPrefix(key)));

    expect(subtractKeys(staticKeys, references.keys)).toEqual([]);
  });
});
