import { z } from 'zod/v3';

import type { AlertRuleInput } from '@/api/alerts';
import type { AlertRuleResponse } from '@/api/generated';
import { getDecimalError } from '@/components/form';
import { convertFractionToPercent, convertPercentToFraction } from '@/format';
import { i18n } from '@/i18n';

export const ALL_PORTFOLIOS = 'all';
export const RULE_SUBJECTS = ['asset', 'portfolio'] as const;
export const PRICE_KINDS = ['price_above', 'price_below'] as const;
const DEFAULT_DROP_FRACTION = '0.03';

/** Only the fields of the selected `subject` are validated and sent. */
export const ruleFormSchema = z
  .object({
    subject: z.enum(RULE_SUBJECTS),
    assetId: z.string(),
    priceKind: z.enum(PRICE_KINDS),
    price: z.string(),
    portfolioId: z.string(),
    dropPercent: z.string(),
  })
  .superRefine(({ subject, assetId, price, dropPercent }, context) => {
    const errors =
      subject === 'asset'
        ? { assetId: assetId ? null : 'choiceRequired', price: getDecimalError(price) }
        : { dropPercent: getDropError(dropPercent) };
    for (const [name, message] of Object.entries(errors)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });

export type RuleFormValues = z.infer<typeof ruleFormSchema>;

function getDropError(dropPercent: string): string | null {
  if (Number(dropPercent) >= 100) return i18n.t('form.dropTooLarge', { ns: 'alerts' });
  return getDecimalError(dropPercent);
}

export function buildFormValues(rule?: AlertRuleResponse, assetId = ''): RuleFormValues {
  const dropRule = rule?.kind === 'portfolio_drop' ? rule : undefined;
  return {
    subject: dropRule ? 'portfolio' : 'asset',
    assetId: rule?.assetId ?? assetId,
    priceKind: rule?.kind === 'price_below' ? 'price_below' : 'price_above',
    price: rule && !dropRule ? rule.threshold : '',
    portfolioId: rule?.portfolioId ?? ALL_PORTFOLIOS,
    dropPercent: convertFractionToPercent(dropRule?.threshold ?? DEFAULT_DROP_FRACTION),
  };
}

export function buildRuleInput(values: RuleFormValues, isActive: boolean): AlertRuleInput {
  if (values.subject === 'asset') {
    return { kind: values.priceKind, assetId: values.assetId, threshold: values.price, isActive };
  }
  return {
    kind: 'portfolio_drop',
    portfolioId: values.portfolioId === ALL_PORTFOLIOS ? null : values.portfolioId,
    threshold: convertPercentToFraction(values.dropPercent),
    isActive,
  };
}
