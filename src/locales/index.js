import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/hi';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

// Each label is in its own language, so that a reader of any language can find theirs.
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];
export const LANGUAGES = LANGUAGE_OPTIONS.map(option => option.value);
export const DEFAULT_LANGUAGE = 'en';

// The Hindi locale of moment converts digits to Devanagari; players read scores and times in 0-9.
moment.updateLocale('hi', { postformat: text => text });

export const i18n = createInstance();

i18n.on('languageChanged', language => moment.locale(language));

i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  supportedLngs: LANGUAGES,
  interpolation: { escapeValue: false },
});
