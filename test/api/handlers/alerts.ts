import type { AlertResponse, AlertRuleResponse, SummaryStateResponse } from '@/api/generated';

import { getById, HttpError } from '../errors';
import { buildAlertRule } from '../fixtures/alerts';
import type { Handlers } from '../types';

export function createAlertsState() {
  const summaryState: SummaryStateResponse = {
    summary: null,
    status: null,
    remainingCount: 3,
    monthlyLimit: 3,
    renewalDate: '2027-01-01',
    isAvailable: true,
  };
  return {
    feed: [] as AlertResponse[],
    rules: [] as AlertRuleResponse[],
    isAnomalyFeedActive: true,
    pushToken: null as string | null,
    summaryState,
  };
}

export const alertsHandlers: Handlers = {
  listAlerts: (_request, { alerts }) => ({ items: alerts.feed, nextCursor: null }),
  getAlertStatus: (_request, { alerts }) => ({
    unreadCount: alerts.feed.filter(({ isRead }) => !isRead).length,
    isAnomalyFeedActive: alerts.isAnomalyFeedActive,
  }),
  markAlertsRead({ body }, { alerts }) {
    const selectedAlerts = body.alertId ? [getById(alerts.feed, body.alertId)] : alerts.feed;
    for (const alert of selectedAlerts) alert.isRead = true;
  },
  updateAnomalyFeed({ body }, { alerts }) {
    alerts.isAnomalyFeedActive = body.isActive;
  },

  listAlertRules: (_request, { alerts }) => ({ items: alerts.rules, nextCursor: null }),
  createAlertRule({ body }, { alerts }) {
    const rule = buildAlertRule({ ...body, id: `rule-${alerts.rules.length + 1}` });
    alerts.rules.unshift(rule);
    return rule;
  },
  updateAlertRule: ({ path, body }, { alerts }) =>
    Object.assign(getById(alerts.rules, path.rule_id), body),
  setAlertRuleActive({ path, body }, { alerts }) {
    getById(alerts.rules, path.rule_id).isActive = body.isActive;
  },
  deleteAlertRule({ path }, { alerts }) {
    alerts.rules = alerts.rules.filter(({ id }) => id !== path.rule_id);
  },

  registerPushToken({ body }, { alerts }) {
    alerts.pushToken = body.token;
  },
  deletePushToken(_request, { alerts }) {
    alerts.pushToken = null;
  },

  getLatestSummary: (_request, { alerts }) => alerts.summaryState,
  /** The summary stays pending until the test changes `summaryState`. */
  startSummary(_request, { alerts: { summaryState }, auth }) {
    const remainingCount = auth.account.plan === 'free' ? summaryState.remainingCount : null;
    if (remainingCount === 0) throw new HttpError(403, 'summary_quota_exceeded', { limit: 3 });
    summaryState.remainingCount = remainingCount === null ? null : remainingCount - 1;
    summaryState.status = 'pending';
    return summaryState;
  },
};
