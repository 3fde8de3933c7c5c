import { z } from 'zod/v3';

import type { FireInputs } from '@/api/generated';
import { projectFire, type FireProjection } from '@/calc/fire';
import { createDecimalSchema } from '@/components/form';
import { convertFractionToPercent, convertPercentToFraction } from '@/format';
import { i18n } from '@/i18n';

const DEFAULT_INPUTS: FireInputs = {
  annualSpend: '',
  monthlySaving: '',
  realReturn: '0.05',
  withdrawalRate: '0.04',
};

/** Converts the form's values, whose rates are percentages, to `FireInputs`. */
export const fireFormSchema = z.object({
  annualSpend: createDecimalSchema(),
  monthlySaving: createDecimalSchema({ sign: 'nonNegative', isOptional: true }).transform(
    (amount) => amount || '0',
  ),
  realReturn: createDecimalSchema({ sign: 'any' })
    .refine(
      (percent) => Math.abs(Number(percent)) < 100,
      () => ({ message: i18n.t('fire.realReturnOutOfRange', { ns: 'tracker' }) }),
    )
    .transform((percent) => convertPercentToFraction(percent)),
  withdrawalRate: createDecimalSchema()
    .refine(
      (percent) => Number(percent) <= 100,
      () => ({ message: i18n.t('fire.withdrawalRateOutOfRange', { ns: 'tracker' }) }),
    )
    .transform((percent) => convertPercentToFraction(percent)),
});

export function getFireFormValues(savedInputs: FireInputs | null): z.input<typeof fireFormSchema> {
  const inputs = savedInputs ?? DEFAULT_INPUTS;
  return {
    ...inputs,
    realReturn: convertFractionToPercent(inputs.realReturn),
    withdrawalRate: convertFractionToPercent(inputs.withdrawalRate),
  };
}

export function projectFromInputs(inputs: FireInputs, currentCapitalEur: string): FireProjection {
  return projectFire({
    currentCapital: Number(currentCapitalEur),
    annualSpend: Number(inputs.annualSpend),
    monthlySaving: Number(inputs.monthlySaving),
    realReturn: Number(inputs.realReturn),
    withdrawalRate: Number(inputs.withdrawalRate),
  });
}
