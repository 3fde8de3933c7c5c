import './pluralRules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useSettings } from '@/state/settings';

import { DEFAULT_LANGUAGE, getLanguageTag } from './languages';
import { areas, resources } from './resources';

void i18next.use(initReactI18next).init({
  resources,
  lng: getLanguageTag(useSettings.getState().language),
  fallbackLng: DEFAULT_LANGUAGE,
  ns: areas,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not markup. Code that builds HTML escapes the whole result.
  interpolation: { escapeValue: false },
});

useSettings.subscribe((settings, previousSettings) => {
  if (settings.language !== previousSettings.language) {
    void i18next.changeLanguage(getLanguageTag(settings.language));
  }
});

export { useTranslation } from 'react-i18next';
export { getLanguageTag, type Language, languageNames, languages } from './languages';
export { i18next as i18n };
