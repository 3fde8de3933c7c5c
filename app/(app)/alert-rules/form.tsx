import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAlertRules } from '@/api/alerts';
import { RuleForm } from '@/components/alerts/RuleForm';
import type { RuleFormParams } from '@/components/alerts/useOpenRuleForm';
import { PendingFormScreen } from '@/components/ledger/PendingFormScreen';
import { useTranslation } from '@/i18n';

export default function AlertRuleFormScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const { ruleId, assetId } = useLocalSearchParams<RuleFormParams>();
  return ruleId ? (
    <EditRuleScreen ruleId={ruleId} />
  ) : (
    <RuleForm title={t('form.newTitle')} assetId={assetId} />
  );
}

function EditRuleScreen({ ruleId }: { ruleId: string }): ReactElement {
  const { t } = useTranslation('alerts');
  const rules = useAlertRules();
  const title = t('form.editTitle');
  if (!rules.data) return <PendingFormScreen title={title} query={rules} />;
  const rule = rules.data.find(({ id }) => id === ruleId);
  return rule ? <RuleForm title={title} original={rule} /> : <Redirect href="/alerts" />;
}
