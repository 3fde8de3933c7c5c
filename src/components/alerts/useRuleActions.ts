import { useDeleteAlertRule, useSetAlertRuleActive } from '@/api/alerts';
import type { AlertRuleResponse } from '@/api/generated';
import { confirmAction, showActionMenu, showToast } from '@/components';
import { useTranslation } from '@/i18n';

import { useAlertWrite } from './useAlertWrite';
import { useOpenRuleForm } from './useOpenRuleForm';

interface RuleActions {
  setRuleActive: (ruleId: string, isActive: boolean) => void;
  showRuleMenu: (rule: AlertRuleResponse) => void;
}

export function useRuleActions(): RuleActions {
  const { t } = useTranslation(['alerts', 'ui']);
  const { runWrite, runProWrite } = useAlertWrite();
  const openRuleForm = useOpenRuleForm();
  const activation = useSetAlertRuleActive();
  const deletion = useDeleteAlertRule();

  async function confirmDeletion(ruleId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('rules.deleteTitle'),
      message: t('rules.deleteMessage'),
      confirmLabel: t('ui:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(ruleId);
    showToast(t('rules.deleted'));
  }

  return {
    setRuleActive: (ruleId, isActive) =>
      runProWrite(() => activation.mutateAsync({ ruleId, isActive })),
    showRuleMenu: ({ id, subjectName }) =>
      showActionMenu({
        title: subjectName ?? t('allPortfolios'),
        actions: [
          {
            icon: 'pencil-outline',
            label: t('ui:actions.edit'),
            onPress: () => openRuleForm({ ruleId: id }),
          },
          {
            icon: 'trash-can-outline',
            label: t('ui:actions.delete'),
            isDestructive: true,
            onPress: () => runWrite(() => confirmDeletion(id)),
          },
        ],
      }),
  };
}
