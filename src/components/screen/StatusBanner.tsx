import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLastUpdatedAt } from '@/api/useLastUpdatedAt';
import { DEMO_DATE } from '@/demo/recording';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { useIsOffline } from '@/state/connectivity';
import { useIsDemo } from '@/state/session';
import { useSessionActions } from '@/state/useSessionActions';
import { radii, sizes, spacing, tones, useIsCompact, type Tone } from '@/theme';

import { Button, type ButtonAction } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** Says that the screen shows the demo sample or cached data. Renders nothing otherwise. */
export function StatusBanner(): ReactElement | null {
  const isDemo = useIsDemo();
  const isOffline = useIsOffline();
  if (isDemo) return <DemoBanner />;
  return isOffline ? <OfflineBanner /> : null;
}

function DemoBanner(): ReactElement {
  const { t } = useTranslation('ui');
  const { formatDate } = useFormat();
  const { signOut } = useSessionActions();
  return (
    <Banner
      icon="flask-outline"
      tone="info"
      message={t('banners.demo')}
      detail={t('banners.demoPrices', { date: formatDate(DEMO_DATE) })}
      action={{ label: t('banners.leaveDemo'), onPress: () => void signOut() }}
    />
  );
}

function OfflineBanner(): ReactElement {
  const { t } = useTranslation('ui');
  const { formatDate } = useFormat();
  const lastUpdatedAt = useLastUpdatedAt();
  const detail =
    lastUpdatedAt === null
      ? undefined
      : t('banners.lastUpdated', { time: formatDate(lastUpdatedAt, 'dateTime') });
  return (
    <Banner
      icon="cloud-off-outline"
      tone="warning"
      message={t('banners.offline')}
      detail={detail}
    />
  );
}

interface BannerProps {
  icon: IconName;
  tone: Tone;
  message: string;
  detail?: string;
  action?: ButtonAction;
}

function Banner({ icon, tone, message, detail, action }: BannerProps): ReactElement {
  const isCompact = useIsCompact();
  const { tint, fill } = tones[tone];
  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint, borderColor: `${fill}33` }]}
    >
      {!isCompact && <Icon name={icon} size={18} tone={tone} />}
      <Column gap="none" style={styles.message}>
        <Text variant="label" tone={tone}>
          {message}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </Column>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { marginRight: -14 },
});
