import type { ReactElement } from 'react';

import { Pill } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tone } from '@/theme';

/** `daysLeft` is 0 on the last day. */
export function DaysLeftPill({ daysLeft, tone }: { daysLeft: number; tone?: Tone }): ReactElement {
  const { t } = useTranslation('tax');
  const label = daysLeft === 0 ? t('windows.lastDay') : t('windows.daysLeft', { count: daysLeft });
  return <Pill icon="clock-outline" tone={tone} label={label} />;
}
