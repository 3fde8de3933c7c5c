import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DecimalField, FieldRow, FormSection, SegmentedField } from '@/components/form';
import { useTranslation } from '@/i18n';

import { PositionField, type PositionFieldProps } from './PositionField';
import { SimulationPreview } from './SimulationPreview';
import {
  buildSimulationInput,
  getPriceCurrency,
  simulatorSchema,
  type SimulatorValues,
  SIZE_MODES,
} from './simulatorValues';

/** Starts with the sale of the whole position at its current price. */
export function SimulatorForm(props: PositionFieldProps): ReactElement {
  const { t } = useTranslation('planning');
  const { position } = props;
  const { control } = useForm<SimulatorValues>({
    resolver: zodResolver(simulatorSchema),
    mode: 'onTouched',
    defaultValues: {
      mode: 'quantity',
      quantity: position.holding.quantity,
      cash: '',
      unitPrice: '',
    },
  });
  const [mode, quantity, cash, unitPrice] = useWatch({
    control,
    name: ['mode', 'quantity', 'cash', 'unitPrice'],
  });

  return (
    <>
      <FormSection>
        <PositionField {...props} />
        <SegmentedField
          control={control}
          name="mode"
          label={t('simulator.mode')}
          options={SIZE_MODES.map((value) => ({ value, label: t(`simulator.modes.${value}`) }))}
        />
        <FieldRow>
          <DecimalField
            key={mode}
            control={control}
            name={mode}
            label={t(`simulator.${mode}`)}
            unit={mode === 'cash' ? 'EUR' : undefined}
          />
          <DecimalField
            control={control}
            name="unitPrice"
            label={t('simulator.unitPrice')}
            placeholder={t('simulator.currentPrice')}
            unit={getPriceCurrency(position)}
          />
        </FieldRow>
      </FormSection>
      <SimulationPreview
        input={buildSimulationInput(position, { mode, quantity, cash, unitPrice })}
      />
    </>
  );
}
