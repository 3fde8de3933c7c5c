import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportScope } from '@/api/taxReports';
import { Column } from '@/components';
import type { CalculationStep } from '@/report/calculationSteps';
import { spacing } from '@/theme';

import { AmountLine } from './AmountLine';
import { openReportScreen } from './navigation';

/** The width of a chevron and its gap, which keeps the amounts of all steps in one column. */
const CHEVRON_INSET = 28;

interface StepListProps {
  steps: CalculationStep[];
  /** When present, each step that has a source opens it. */
  scope?: ReportScope;
}

export function StepList({ steps, scope }: StepListProps): ReactElement {
  return (
    <Column gap="sm">
      {steps.map(({ amountEur, source, ...lineProps }, index) => (
        <View key={index} style={scope && !source && styles.inset}>
          <AmountLine
            {...lineProps}
            value={amountEur}
            onPress={scope && source && (() => openReportScreen(source, scope))}
          />
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingRight: CHEVRON_INSET, paddingVertical: spacing.xs },
});
