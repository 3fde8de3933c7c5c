import { pickOption } from '@/components';
import { i18n, languageNames, languages } from '@/i18n';
import { setLanguage, useSettings } from '@/state/settings';

/** Opens the language sheet and applies the user's choice. */
export async function pickLanguage(): Promise<void> {
  const language = await pickOption({
    title: i18n.t('language'),
    value: useSettings.getState().language,
    options: languages.map((value) => ({ value, label: languageNames[value] })),
  });
  if (language !== undefined) setLanguage(language);
}
