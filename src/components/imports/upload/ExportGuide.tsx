import type { ReactElement } from 'react';

import { Card, Chip, Column, Pill, Row, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { describeSource, type ImportSource, NAMED_BROKERS } from '../sources';

const GUIDED_SOURCES: ImportSource[] = [...NAMED_BROKERS, 'ai'];

interface ExportGuideProps {
  source: ImportSource;
  onSourceChange: (source: ImportSource) => void;
}

/** The steps that export a statement from `source`, or the brokers to choose from. */
export function ExportGuide({ source, onSourceChange }: ExportGuideProps): ReactElement {
  const { t } = useTranslation('imports');

  if (source === 'automatic') {
    return (
      <Card>
        <Column gap="xxs">
          <Text role="heading" variant="subheading">
            {t('new.guideTitle')}
          </Text>
          <Text variant="description">{t('new.guideHint')}</Text>
        </Column>
        <Row wrap gap="xs">
          {GUIDED_SOURCES.map((guidedSource) => (
            <Chip
              key={guidedSource}
              label={describeSource(guidedSource).label}
              onPress={() => onSourceChange(guidedSource)}
            />
          ))}
        </Row>
      </Card>
    );
  }

  const steps: string[] = Object.values(t(`steps.${source}`, { returnObjects: true }));
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('new.stepsTitle')}
      </Text>
      {steps.map((step, index) => (
        <Row key={step} align="flex-start">
          <Pill label={String(index + 1)} tone="accent" />
          <Column fill>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
