import account from './account.json';
import alerts from './alerts.json';
import auth from './auth.json';
import common from './common.json';
import imports from './imports.json';
import ledger from './ledger.json';
import planning from './planning.json';
import tax from './tax.json';
import tracker from './tracker.json';
import ui from './ui.json';

export const eu = { account, alerts, auth, common, imports, ledger, planning, tax, tracker, ui };
