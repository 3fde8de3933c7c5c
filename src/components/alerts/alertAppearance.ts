import type { AlertKind } from '@/api/generated';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const appearancesByKind: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  price_above: { icon: 'trending-up', tone: 'positive' },
  price_below: { icon: 'trending-down', tone: 'negative' },
  portfolio_drop: { icon: 'briefcase-download-outline', tone: 'negative' },
  unusual_move: { icon: 'pulse', tone: 'info' },
  missing_price: { icon: 'clock-alert-outline', tone: 'neutral' },
  possible_split: { icon: 'call-split', tone: 'warning' },
  window_opened: { icon: 'calendar-clock-outline', tone: 'warning' },
  window_breached: { icon: 'calendar-alert-outline', tone: 'negative' },
  window_cleared: { icon: 'calendar-check-outline', tone: 'positive' },
};
