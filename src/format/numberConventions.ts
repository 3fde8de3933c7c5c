import type { Language } from '@/i18n/languages';

export const NO_BREAK_SPACE = '\u00a0';

export interface NumberConventions {
  decimalSeparator: ',' | '.';
  groupSeparator: string;
  currencyPosition: 'prefix' | 'suffix';
  /** `#` stands for the number. */
  percentPattern: string;
}

const spanish: NumberConventions = {
  decimalSeparator: ',',
  groupSeparator: '.',
  currencyPosition: 'suffix',
  percentPattern: `#${NO_BREAK_SPACE}%`,
};

/**
 * Used in place of Intl.NumberFormat, which on Hermes converts a decimal string to a double and
 * depends on the operating system having data for the language.
 */
export const numberConventions: Record<Language, NumberConventions> = {
  es: spanish,
  ca: spanish,
  gl: spanish,
  ast: spanish,
  eu: { ...spanish, percentPattern: `%${NO_BREAK_SPACE}#` },
  fr: { ...spanish, groupSeparator: NO_BREAK_SPACE },
  pt: { ...spanish, groupSeparator: NO_BREAK_SPACE, percentPattern: '#%' },
  en: {
    decimalSeparator: '.',
    groupSeparator: ',',
    currencyPosition: 'prefix',
    percentPattern: '#%',
  },
};
