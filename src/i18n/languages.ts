/** Each language under its own name, in the order in which pickers list them. */
export const languageNames = {
  es: 'Español',
  en: 'English',
  pt: 'Português',
  ca: 'Català',
  gl: 'Galego',
  eu: 'Euskara',
  ast: 'Asturianu',
  fr: 'Français',
} as const;

export type Language = keyof typeof languageNames;

export const languages = Object.keys(languageNames) as Language[];

export const DEFAULT_LANGUAGE = 'es' satisfies Language;

function isLanguage(languageCode: string | null): languageCode is Language {
  return languages.some((language) => language === languageCode);
}

/** Returns the first supported language in `preferredCodes`, or the default language. */
export function selectLanguage(preferredCodes: (string | null)[]): Language {
  return preferredCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Returns the BCP 47 tag of `language`. A bare `pt` would select Brazilian plural rules. */
export function getLanguageTag(language: Language): string {
  return language === 'pt' ? 'pt-PT' : language;
}
