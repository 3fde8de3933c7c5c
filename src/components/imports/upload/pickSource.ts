import { type PickerOption, pickOption } from '@/components';
import { i18n } from '@/i18n';

import { ALL_SOURCES, describeSource, type ImportSource } from '../sources';

/** Opens the broker picker, with `recentBrokers` first after automatic detection. */
export function pickSource(
  value: ImportSource,
  recentBrokers: ImportSource[],
): Promise<ImportSource | undefined> {
  const sources = new Set<ImportSource>(['automatic', ...recentBrokers, ...ALL_SOURCES]);
  const recentLabel = i18n.t('sources.recent', { ns: 'imports' });
  const options = [...sources].map((source): PickerOption<ImportSource> => {
    const option = { value: source, ...describeSource(source) };
    return recentBrokers.includes(source)
      ? { ...option, icon: 'history', description: `${recentLabel} · ${option.description}` }
      : option;
  });
  return pickOption({ title: i18n.t('new.broker', { ns: 'imports' }), value, options });
}
