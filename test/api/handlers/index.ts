import type { Handlers } from '../types';
import { accountHandlers, createAccountState } from './account';
import { alertsHandlers, createAlertsState } from './alerts';
import { authHandlers, createAuthState } from './auth';
import { importsHandlers, createImportsState } from './imports';
import { ledgerHandlers, createLedgerState } from './ledger';
import { planningHandlers, createPlanningState } from './planning';
import { taxHandlers, createTaxState } from './tax';
import { trackerHandlers, createTrackerState } from './tracker';

export function createState() {
  return {
    account: createAccountState(),
    alerts: createAlertsState(),
    auth: createAuthState(),
    imports: createImportsState(),
    ledger: createLedgerState(),
    planning: createPlanningState(),
    tax: createTaxState(),
    tracker: createTrackerState(),
  };
}

export const defaultHandlers: Handlers = {
  ...accountHandlers,
  ...alertsHandlers,
  ...authHandlers,
  ...importsHandlers,
  ...ledgerHandlers,
  ...planningHandlers,
  ...taxHandlers,
  ...trackerHandlers,
};
