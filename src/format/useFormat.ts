import { useMemo } from 'react';

import { useSettings } from '@/state/settings';

import { createFormatter, type Formatter } from './formatter';

/** Returns formatting functions that apply the user's language and privacy mode. */
export function useFormat(): Formatter {
  const language = useSettings((settings) => settings.language);
  const isPrivacyModeOn = useSettings((settings) => settings.isPrivacyModeOn);
  return useMemo(() => createFormatter(language, { isPrivacyModeOn }), [language, isPrivacyModeOn]);
}
