import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve('src');
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
// Matches the key in t('clubs.notFound') and in i18nKey="auth.headline".
const KEY_ARGUMENT_PATTERN = /(?:\bt\(\s*'|i18nKey=")([\w.]+)/g;
// Matches "cricket.roles" in `cricket.roles.${role}`.
const KEY_PREFIX_PATTERN = /`(\w+(?:\.\w+)*)\.\$\{[^`]+\}`/g;

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), ([, capture]) => capture);
}

/** Converts `{ a: { b: 'text' } }` to `{ 'a.b': 'text' }`. */
export function flattenTranslations(translations, prefix = '') {
  const groups = Object.entries(translations).map(([name, value]) =>
    typeof value === 'string'
      ? { [`${prefix}${name}`]: value }
      : flattenTranslations(value, `${prefix}${name}.`),
  );
  return Object.assign({}, ...groups);
}

/** Returns the keys of `translations` as code refers to them: without plural suffixes. */
export function listTranslationKeys(translations) {
  const keys = Object.keys(flattenTranslations(translations));
  return [...new Set(keys.map(key => key.replace(PLURAL_SUFFIX_PATTERN, '')))];
}

/**
 * Returns the whole `keys` that src/ contains, and the `prefixes` of the keys that it builds at run
 * time. A dotted string that starts with one of `sectionNames` is a key wherever it appears.
 */
export function findKeyReferences(sectionNames) {
  const sourceCode = readSourceCode();
  const sectionKeyPattern = new RegExp(`['"]((?:${sectionNames.join('|')})\\.[\\w.]+)['"]`, 'g');

  return {
    keys: [KEY_ARGUMENT_PATTERN, sectionKeyPattern].flatMap(pattern =>
      listCaptures(sourceCode, pattern),
    ),
    prefixes: listCaptures(sourceCode, KEY_PREFIX_PATTERN),
  };
}
