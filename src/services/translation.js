// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18n, { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, TRANSLATIONS } from '../constants/translations/index.js';

/** The first of the device's languages that the app speaks. */
export const deviceLanguage =
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];

addPlugin(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((code) => [code, { translation: TRANSLATIONS[code] }])
  ),
  lng: deviceLanguage,
  fallbackLng: LANGUAGES[0],
  initAsync: false,
  // React shows strings as text, so escaping would only garble preset names.
  interpolation: { escapeValue: false },
});

export { i18n };
