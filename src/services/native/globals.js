// Hermes has no Intl.PluralRules, with which i18next selects a plural form.
import 'intl-pluralrules';
import { Platform } from 'react-native';

// Expo modules read these at import time. Without the second, importing expo-image replaces fetch
// with an implementation that rejects { uri, name, type } form parts.
process.env.EXPO_OS = Platform.OS;
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// partysocket constructs a MessageEvent, which React Native does not expose as a global.
globalThis.MessageEvent = class MessageEvent extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};
