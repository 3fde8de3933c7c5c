import type { Language } from './languages';
import { ast } from './locales/ast';
import { ca } from './locales/ca';
import { en } from './locales/en';
import { es } from './locales/es';
import { eu } from './locales/eu';
import { fr } from './locales/fr';
import { gl } from './locales/gl';
import { pt } from './locales/pt';

/** An i18next namespace: one JSON file per language. */
export type Area = keyof typeof es;

export const areas = Object.keys(es) as Area[];

export const resources: Record<Language, Record<Area, object>> = {
  es,
  en,
  pt,
  ca,
  gl,
  eu,
  ast,
  fr,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof es;
  }
}
