import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSaveAlertRule } from '@/api/alerts';
import type { AlertRuleResponse } from '@/api/generated';
import { navigateBack, showToast, Text } from '@/components';
import { runProAction } from '@/components/account/proGate';
import { FormScreen, FormSection, SegmentedField } from '@/components/form';
import { useTranslation } from '@/i18n';
import { usePushSetting } from '@/state/usePushSetting';

import { DropRuleFields, PriceRuleFields } from './RuleFields';
import {
  buildFormValues,
  buildRuleInput,
  RULE_SUBJECTS,
  ruleFormSchema,
  type RuleFormValues,
} from './ruleFormValues';

interface RuleFormProps {
  title: string;
  /** The rule being edited. */
  original?: AlertRuleResponse;
  /** The preselected asset of a new rule. */
  assetId?: string;
}

export function RuleForm({ title, original, assetId }: RuleFormProps): ReactElement {
  const { t } = useTranslation('alerts');
  const pushSetting = usePushSetting();
  const saveRule = useSaveAlertRule();
  const form = useForm({
    resolver: zodResolver(ruleFormSchema),
    defaultValues: buildFormValues(original, assetId),
  });
  const { control } = form;
  const subject = useWatch({ control, name: 'subject' });

  async function submitForm(values: RuleFormValues): Promise<boolean> {
    const body = buildRuleInput(values, original?.isActive ?? true);
    const rule = await runProAction('alerts', () =>
      saveRule.mutateAsync({ ruleId: original?.id, body }),
    );
    if (rule === undefined) return false;
    showToast(t('form.saved'));
    navigateBack();
    if (pushSetting.isUndetermined) void pushSetting.setIsOn(true);
    return true;
  }

  return (
    <FormScreen title={title} form={form} onSubmit={submitForm}>
      {!original && !assetId && (
        <FormSection>
          <SegmentedField
            control={control}
            name="subject"
            label={t('form.subject')}
            options={RULE_SUBJECTS.map((value) => ({ value, label: t(`form.subjects.${value}`) }))}
          />
        </FormSection>
      )}
      {subject === 'asset' ? (
        <PriceRuleFields control={control} />
      ) : (
        <DropRuleFields control={control} />
      )}
      <Text variant="caption" align="center">
        {t('form.delayNote')}
      </Text>
    </FormScreen>
  );
}
