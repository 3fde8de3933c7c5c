import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { eu } from 'date-fns/locale/eu';
import { fr } from 'date-fns/locale/fr';
import { gl } from 'date-fns/locale/gl';
import { pt } from 'date-fns/locale/pt';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/i18n/languages';

import { NO_BREAK_SPACE } from './numberConventions';

/** An ISO date, month or timestamp; epoch milliseconds; or a Date. */
export type DateValue = string | number | Date;

const DEFAULT_PATTERNS = {
  medium: 'd LLL yyyy',
  long: 'd MMMM yyyy',
  numeric: 'dd/MM/yyyy',
  dayMonth: 'd LLL',
  monthYear: 'LLLL yyyy',
  shortMonthYear: 'LLL yyyy',
  month: 'LLLL',
  shortMonth: 'LLL',
  dateTime: 'd LLL yyyy, HH:mm',
};

export type DateStyle = keyof typeof DEFAULT_PATTERNS;

const SINGLE_LINE_STYLES: DateStyle[] = ['medium', 'dayMonth'];

interface DateConventions {
  locale: Locale;
  patterns?: Partial<Record<DateStyle, string>>;
}

/**
 * Builds a locale from space-separated month names. date-fns lacks Asturian, and its Catalan lacks
 * the preposition that elides before a vowel, which the MMMM token includes here.
 */
function createElidingLocale(wideNames: string, abbreviatedNames: string): Locale {
  const month: Locale['localize']['month'] = (monthIndex, options) => {
    const isWide = options?.width === 'wide';
    const name = (isWide ? wideNames : abbreviatedNames).split(' ')[monthIndex] ?? '';
    if (options?.context === 'standalone') return name;
    return /^[ao]/.test(name) ? `d’${name}` : `de ${name}`;
  };
  return { ...es, localize: { ...es.localize, month } };
}

const ast = createElidingLocale(
  'xineru febreru marzu abril mayu xunu xunetu agostu setiembre ochobre payares avientu',
  'xin feb mar abr may xun xnt ago set och pay avi',
);
const ca = createElidingLocale(
  'gener febrer març abril maig juny juliol agost setembre octubre novembre desembre',
  'gen. febr. març abr. maig juny jul. ag. set. oct. nov. des.',
);

/** The locale data is bundled, so dates do not depend on the languages that the phone has. */
const dateConventions: Record<Language, DateConventions> = {
  es: { locale: es, patterns: { long: "d 'de' MMMM 'de' yyyy" } },
  en: { locale: enGB },
  pt: { locale: pt, patterns: { long: "d 'de' MMMM 'de' yyyy" } },
  gl: { locale: gl, patterns: { long: "d 'de' MMMM 'de' yyyy" } },
  ca: { locale: ca, patterns: { long: "d MMMM 'de' yyyy" } },
  ast: { locale: ast, patterns: { long: "d MMMM 'de' yyyy" } },
  fr: { locale: fr },
  eu: {
    locale: eu,
    patterns: {
      medium: 'yyyy LLL d',
      long: "yyyy, LLLL'k' d",
      numeric: 'yyyy/MM/dd',
      dayMonth: 'LLL d',
      monthYear: 'yyyy LLLL',
      shortMonthYear: 'yyyy LLL',
      dateTime: 'yyyy LLL d, HH:mm',
    },
  },
};

/** An ISO date is read as local midnight, so no time zone changes its day. */
export function formatDate(
  value: DateValue,
  language: Language,
  style: DateStyle = 'medium',
): string {
  const { locale, patterns } = dateConventions[language];
  const date = typeof value === 'string' ? parseISO(value) : value;
  const text = format(date, patterns?.[style] ?? DEFAULT_PATTERNS[style], { locale });
  return SINGLE_LINE_STYLES.includes(style) ? text.replaceAll(' ', NO_BREAK_SPACE) : text;
}

/** Returns the local calendar day of `date` as `yyyy-MM-dd`. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

const madridDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Madrid',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the ISO date in Europe/Madrid, which is the server's definition of today. */
export function getToday(): string {
  const [month, day, year] = madridDateFormat.format(new Date()).split('/');
  return `${year}-${month}-${day}`;
}
