import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AlertResponse,
  type AlertRuleResponse,
  type AlertSelection,
  type AlertStatusResponse,
  createAlertRule,
  type CreateAlertRuleData,
  deleteAlertRule,
  markAlertsRead,
  setAlertRuleActive,
  updateAlertRule,
  updateAnomalyFeed,
} from './generated';
import {
  getAlertStatusOptions,
  getAlertStatusQueryKey,
  listAlertRulesOptions,
  listAlertRulesQueryKey,
  listAlertsInfiniteOptions,
  listAlertsQueryKey,
} from './generated/@tanstack/react-query.gen';
import { cursorPaging, selectItems } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export type AlertRuleInput = CreateAlertRuleData['body'];

export function useAlerts(): UseInfiniteQueryResult<AlertResponse[]> {
  return useInfiniteQuery({ ...listAlertsInfiniteOptions(), ...cursorPaging, select: selectItems });
}

export function useAlertStatus(): UseQueryResult<AlertStatusResponse> {
  return useQuery(getAlertStatusOptions());
}

export function useUnreadAlertCount(): number {
  return useAlertStatus().data?.unreadCount ?? 0;
}

/** Without `alertId`, marks all alerts. */
export function useMarkAlertsRead(): ApiMutation<unknown, AlertSelection> {
  return useApiMutation({
    send: (body) => markAlertsRead({ body }),
    invalidatedKeys: [listAlertsQueryKey(), getAlertStatusQueryKey()],
  });
}

export function useSetAnomalyFeedActive(): ApiMutation<unknown, boolean> {
  return useApiMutation({
    send: (isActive) => updateAnomalyFeed({ body: { isActive } }),
    invalidatedKeys: [getAlertStatusQueryKey()],
  });
}

export function useAlertRules(): UseQueryResult<AlertRuleResponse[]> {
  return useQuery({ ...listAlertRulesOptions(), select: (page) => page.items });
}

/** Replaces the rule `ruleId`, or creates one without it. */
export function useSaveAlertRule(): ApiMutation<
  AlertRuleResponse,
  { ruleId?: string; body: AlertRuleInput }
> {
  return useApiMutation({
    send: ({ ruleId, body }, writeOptions) =>
      ruleId
        ? updateAlertRule({ path: { rule_id: ruleId }, body })
        : createAlertRule({ body, ...writeOptions }),
    invalidatedKeys: [listAlertRulesQueryKey()],
  });
}

export function useSetAlertRuleActive(): ApiMutation<
  unknown,
  { ruleId: string; isActive: boolean }
> {
  return useApiMutation({
    send: ({ ruleId, isActive }) =>
      setAlertRuleActive({ path: { rule_id: ruleId }, body: { isActive } }),
    invalidatedKeys: [listAlertRulesQueryKey()],
  });
}

export function useDeleteAlertRule(): ApiMutation<unknown, string> {
  return useApiMutation({
    send: (ruleId) => deleteAlertRule({ path: { rule_id: ruleId } }),
    invalidatedKeys: [listAlertRulesQueryKey()],
  });
}
