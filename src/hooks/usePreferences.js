import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DEFAULT_LANGUAGE, LANGUAGES } from '../locales';
import { selectPreferences, updatePreferences } from '../store/preferencesSlice';
import { useServices } from './useServices';

/** Returns the stored preferences, with `language` resolved, and `updatePreferences(changes)`. */
export function usePreferences() {
  const dispatch = useDispatch();
  const { device } = useServices();
  const preferences = useSelector(selectPreferences);
  const language = preferences.language ?? device.getLanguage();

  return {
    ...preferences,
    language: LANGUAGES.includes(language) ? language : DEFAULT_LANGUAGE,
    updatePreferences: useCallback(changes => dispatch(updatePreferences(changes)), [dispatch]),
  };
}
