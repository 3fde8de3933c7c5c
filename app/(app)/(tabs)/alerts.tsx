import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton, PrivacyButton, ScreenFrame, SegmentedControl } from '@/components';
import { useProGate } from '@/components/account/useProGate';
import { AlertFeed } from '@/components/alerts/AlertFeed';
import { RuleList } from '@/components/alerts/RuleList';
import { useTranslation } from '@/i18n';

const SECTIONS = ['feed', 'rules'] as const;

export default function AlertsScreen(): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const { runProAction } = useProGate();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('feed');
  const SectionList = section === 'feed' ? AlertFeed : RuleList;
  const title = t('common:tabs.alerts');

  function openRuleForm(): void {
    void runProAction('alerts', () => {
      setSection('rules');
      router.push('/alert-rules/form');
    });
  }

  return (
    <ScreenFrame
      kind="tab"
      title={title}
      actions={
        <>
          <PrivacyButton />
          <IconButton
            icon="plus"
            variant="primary"
            label={t('form.newTitle')}
            onPress={openRuleForm}
          />
        </>
      }
    >
      <SectionList
        onCreateRule={openRuleForm}
        header={
          <SegmentedControl
            label={title}
            options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        }
      />
    </ScreenFrame>
  );
}
