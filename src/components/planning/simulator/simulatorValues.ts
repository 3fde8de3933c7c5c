import { z } from 'zod/v3';

import type { SaleSimulationInput } from '@/api/generated';
import type { Position } from '@/api/positions';
import { createDecimalSchema } from '@/components/form';

export const SIZE_MODES = ['quantity', 'cash'] as const;

const sizeSchema = createDecimalSchema({ isOptional: true });
const priceSchema = createDecimalSchema({ sign: 'nonNegative', isOptional: true });

export const simulatorSchema = z.object({
  mode: z.enum(SIZE_MODES),
  quantity: sizeSchema,
  cash: sizeSchema,
  unitPrice: priceSchema,
});

export type SimulatorValues = z.infer<typeof simulatorSchema>;

export function getPriceCurrency({ holding }: Position): string {
  return holding.price?.currency ?? holding.asset.currency;
}

/** Returns null while the size is empty or a visible field is invalid. */
export function buildSimulationInput(
  position: Position,
  values: SimulatorValues,
): SaleSimulationInput | null {
  const { mode, unitPrice } = values;
  const size = values[mode];
  const isValid = sizeSchema.safeParse(size).success && priceSchema.safeParse(unitPrice).success;
  if (size === '' || !isValid) return null;
  return {
    portfolioId: position.portfolio.id,
    assetId: position.holding.asset.id,
    ...(mode === 'quantity' ? { quantity: size } : { cashAfterTaxEur: size }),
    ...(unitPrice !== '' && { unitPrice, currency: getPriceCurrency(position) }),
  };
}

/** Among the positions of `assetId`, prefers that of `portfolioId`, then one included in tax. */
export function findInitialPosition(
  positions: Position[],
  { assetId, portfolioId }: { assetId?: string; portfolioId?: string },
): Position | undefined {
  const candidates = positions.filter(({ holding }) => !assetId || holding.asset.id === assetId);
  return (
    candidates.find(({ portfolio }) => portfolio.id === portfolioId) ??
    candidates.find(({ portfolio }) => portfolio.includeInTax) ??
    candidates[0]
  );
}
