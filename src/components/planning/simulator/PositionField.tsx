import type { ReactElement } from 'react';

import type { Position } from '@/api/positions';
import { AssetMonogram, pickOption } from '@/components';
import { PickerInput } from '@/components/form';
import { useTranslation } from '@/i18n';
import { useReportLocale } from '@/report/reportLocale';
import { describeQuantity } from '@/report/reportText';

export interface PositionFieldProps {
  positions: Position[];
  position: Position;
  onPositionChange: (positionId: string) => void;
}

export function PositionField({
  positions,
  position,
  onPositionChange,
}: PositionFieldProps): ReactElement {
  const { t } = useTranslation('planning');
  const locale = useReportLocale();

  function describePosition({ holding, portfolio }: Position): string {
    return t('simulator.held', {
      units: describeQuantity(holding.quantity, locale),
      portfolio: portfolio.name,
    });
  }

  async function openPicker(): Promise<void> {
    const positionId = await pickOption<string>({
      title: t('simulator.position'),
      value: position.id,
      options: positions.map((item) => ({
        value: item.id,
        label: item.holding.asset.name,
        description: describePosition(item),
        leading: <AssetMonogram name={item.holding.asset.name} type={item.holding.asset.type} />,
      })),
    });
    if (positionId !== undefined) onPositionChange(positionId);
  }

  return (
    <PickerInput
      label={t('simulator.position')}
      value={position.holding.asset.name}
      hint={describePosition(position)}
      onPress={() => void openPicker()}
    />
  );
}
