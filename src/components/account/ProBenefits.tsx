import type { ReactElement } from 'react';

import { Card, Column, IconBadge, type IconName, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';
import type { Tone } from '@/theme';

import { type ProFeature, proFeatures } from './paywallChannel';

const featureIcons: Record<ProFeature, { name: IconName; tone: Tone }> = {
  reportExport: { name: 'file-document-outline', tone: 'tax' },
  portfolios: { name: 'briefcase-outline', tone: 'info' },
  alerts: { name: 'bell-outline', tone: 'warning' },
  summaries: { name: 'creation-outline', tone: 'positive' },
};

export function ProBenefits({ firstFeature }: { firstFeature?: ProFeature }): ReactElement {
  const { t } = useTranslation('account');
  const features = firstFeature ? new Set([firstFeature, ...proFeatures]) : proFeatures;
  return (
    <Card>
      {[...features].map((feature) => (
        <Row key={feature} accessible>
          <IconBadge {...featureIcons[feature]} />
          <Column fill gap="none">
            <Text variant="bodyMedium">{t(`benefits.${feature}.title`)}</Text>
            <Text variant="caption">{t(`benefits.${feature}.description`)}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
