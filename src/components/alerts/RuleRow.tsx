import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AlertRuleResponse } from '@/api/generated';
import { Card, Column, ListRow, Row, Switch } from '@/components';
import { convertFractionToPercent, useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { spacing } from '@/theme';

import { appearancesByKind } from './alertAppearance';

interface RuleRowProps {
  rule: AlertRuleResponse;
  /** False for a paused rule, and for every rule without Pro. */
  isActive: boolean;
  onPress: () => void;
  onActiveChange: (isActive: boolean) => void;
}

export function RuleRow({ rule, isActive, onPress, onActiveChange }: RuleRowProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDate, formatDecimalInput, formatPrice } = useFormat();
  const { icon, tone } = appearancesByKind[rule.kind];
  const subjectName = rule.subjectName ?? t('allPortfolios');
  const condition = t(`rules.conditions.${rule.kind}`, {
    threshold:
      rule.kind === 'portfolio_drop'
        ? formatDecimalInput(convertFractionToPercent(rule.threshold))
        : formatPrice(rule.threshold, { currency: rule.currency }),
  });
  const lastFired =
    rule.lastFiredDate && t('rules.lastFired', { date: formatDate(rule.lastFiredDate) });
  const status = isActive ? lastFired : t('rules.paused');

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column fill>
          <ListRow
            icon={icon}
            tone={isActive ? tone : 'neutral'}
            label={subjectName}
            description={status ? `${condition}\n${status}` : condition}
            hasChevron={false}
            onPress={onPress}
          />
        </Column>
        <Switch label={`${subjectName}: ${condition}`} value={isActive} onChange={onActiveChange} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
