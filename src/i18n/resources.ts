import type { Language } from './languages';
import { en } from './locales/en';
import { es } from './locales/es';

/** An i18next namespace: one JSON file per language. */
export type Area = keyof typeof es;

export const areas = Object.keys(es) as Area[];

export const resources = { es, en } satisfies Partial<Record<Language, Record<Area, object>>>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof es;
  }
}
