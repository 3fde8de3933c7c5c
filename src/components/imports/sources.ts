import type { ImportResponse } from '@/api/generated';
import type { ImportBroker } from '@/api/imports';
import type { IconName } from '@/components';
import { i18n } from '@/i18n';

/** What the user says that the files are. */
export type ImportSource = ImportBroker | 'automatic';

type NamedBroker = Exclude<ImportBroker, 'plusvalo' | 'ai'>;

const BROKERS: Record<NamedBroker, { label: string; description: string }> = {
  bbva: { label: 'BBVA', description: 'PDF' },
  degiro: { label: 'DEGIRO', description: 'CSV, Excel, PDF' },
  indexa_capital: { label: 'Indexa Capital', description: 'CSV' },
  ing: { label: 'ING', description: 'PDF' },
  interactive_brokers: { label: 'Interactive Brokers', description: 'CSV' },
  kraken: { label: 'Kraken', description: 'CSV' },
  myinvestor: { label: 'MyInvestor', description: 'CSV, Excel' },
  revolut: { label: 'Revolut', description: 'CSV, Excel' },
  trade_republic: { label: 'Trade Republic', description: 'CSV, PDF' },
  trading212: { label: 'Trading 212', description: 'CSV' },
  xtb: { label: 'XTB', description: 'CSV, Excel' },
};

const OTHER_SOURCE_ICONS: Record<Exclude<ImportSource, NamedBroker>, IconName> = {
  automatic: 'file-search-outline',
  plusvalo: 'table-edit',
  ai: 'creation-outline',
};

export const NAMED_BROKERS = Object.keys(BROKERS) as NamedBroker[];

export const ALL_SOURCES: ImportSource[] = ['automatic', ...NAMED_BROKERS, 'plusvalo', 'ai'];

function isNamedBroker(source: ImportSource): source is NamedBroker {
  return source in BROKERS;
}

export function parseSource(text: string | null | undefined): ImportSource {
  return ALL_SOURCES.find((source) => source === text) ?? 'automatic';
}

export function describeSource(source: ImportSource): {
  label: string;
  description: string;
  icon: IconName;
} {
  if (isNamedBroker(source)) return { ...BROKERS[source], icon: 'bank-outline' };
  return {
    label: i18n.t(`sources.${source}.label`, { ns: 'imports' }),
    description: i18n.t(`sources.${source}.description`, { ns: 'imports' }),
    icon: OTHER_SOURCE_ICONS[source],
  };
}

/** The brokers of the files that were read, or the empty string. */
export function describeBrokers({ broker, files }: ImportResponse): string {
  const brokers = new Set([broker, ...files.map((file) => file.broker)]);
  return [...brokers].flatMap((item) => (item ? [describeSource(item).label] : [])).join(', ');
}
