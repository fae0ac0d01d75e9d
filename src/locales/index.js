import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/hi';
import { initReactI18next } from 'react-i18next';

import en from './en.json';
import hi from './hi.json';
import { HINDI_DATE_OVERRIDES } from './hindiDateOverrides';

// Each label is in its own language, so that a reader of any language can find theirs.
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];
export const LANGUAGES = LANGUAGE_OPTIONS.map(option => option.value);
export const DEFAULT_LANGUAGE = 'en';

moment.updateLocale('hi', HINDI_DATE_OVERRIDES);

export const i18n = createInstance();

i18n.on('languageChanged', language => moment.locale(language));

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  interpolation: { escapeValue: false },
});
