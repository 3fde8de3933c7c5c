import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportRowResponse } from '@/api/generated';
import { Card, Checkbox, Chevron, Column, Icon, Row, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { sizes, spacing } from '@/theme';

import { ImportRowSummary } from './ImportRowSummary';
import { useRowLabels } from './useRowLabels';
import type { RowSelection } from './useRowSelection';

interface ImportRowCardProps {
  importId: string;
  row: ImportRowResponse;
  selection: RowSelection;
}

/** A row with its checkbox. Pressing a pending row opens its correction form. */
export function ImportRowCard({ importId, row, selection }: ImportRowCardProps): ReactElement {
  const { t } = useTranslation('imports');
  const { title, subtitle } = useRowLabels(row);

  if (row.resolution !== 'pending') {
    return (
      <Card>
        <ImportRowSummary row={row} />
      </Card>
    );
  }

  function openCorrection(): void {
    router.push({ pathname: '/imports/[id]/row', params: { id: importId, rowIndex: row.index } });
  }

  return (
    <Card style={styles.card} testID={`import-row-${row.index}`}>
      <View style={styles.control}>
        {row.status === 'error' ? (
          <Icon name="alert-circle-outline" size={24} tone="warning" />
        ) : (
          <Checkbox
            label={t('row.select', { row: `${title}, ${subtitle}` })}
            value={selection.selectedIndexes.has(row.index)}
            disabled={!row.isSelectable}
            onChange={(isSelected) => selection.selectRow(row, isSelected)}
          />
        )}
      </View>
      <Column fill>
        <Touchable
          accessibilityHint={t('correction.title')}
          onPress={openCorrection}
          style={styles.content}
        >
          <ImportRowSummary row={row} />
          {row.status === 'error' && (
            <Row gap="xxs">
              <Text variant="labelStrong" tone="accent">
                {t('correction.title')}
              </Text>
              <Chevron />
            </Row>
          )}
        </Touchable>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  content: { justifyContent: 'center', gap: spacing.sm },
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
