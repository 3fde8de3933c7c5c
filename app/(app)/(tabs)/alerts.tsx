import { type ReactElement, useState } from 'react';

import { IconButton, PrivacyButton, ScreenFrame, SegmentedControl } from '@/components';
import { AlertFeed } from '@/components/alerts/AlertFeed';
import { RuleList } from '@/components/alerts/RuleList';
import { useOpenRuleForm } from '@/components/alerts/useOpenRuleForm';
import { useTranslation } from '@/i18n';

const SECTIONS = ['feed', 'rules'] as const;

export default function AlertsScreen(): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const openRuleForm = useOpenRuleForm();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('feed');
  const SectionView = section === 'feed' ? AlertFeed : RuleList;
  const title = t('common:tabs.alerts');

  function startNewRule(): void {
    setSection('rules');
    openRuleForm();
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
            onPress={startNewRule}
          />
        </>
      }
    >
      <SectionView
        onCreateRule={startNewRule}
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
