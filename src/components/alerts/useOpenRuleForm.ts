import { router } from 'expo-router';

import { useAlertWrite } from './useAlertWrite';

/** `ruleId` selects the rule to edit, and `assetId` the asset of a new rule. */
export type RuleFormParams = { ruleId?: string; assetId?: string };

/** Returns the action that opens the rule form, after the Paywall for a free user. */
export function useOpenRuleForm(): (params?: RuleFormParams) => void {
  const { runProWrite } = useAlertWrite();
  return (params) => runProWrite(() => router.push({ pathname: '/alert-rules/form', params }));
}
