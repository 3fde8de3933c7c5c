import type { ReactElement, ReactNode } from 'react';

import { useAlertRules, useAlertStatus, useSetAnomalyFeedActive } from '@/api/alerts';
import { useAccount } from '@/api/auth';
import { EmptyState, ListGroup, Notice, QueryState, ScreenList, SwitchRow } from '@/components';
import { openPaywall } from '@/components/account/paywallChannel';
import { useTranslation } from '@/i18n';

import { PushPermissionNotice } from './PushPermissionNotice';
import { RuleRow } from './RuleRow';
import { useAlertWrite } from './useAlertWrite';
import { useRuleActions } from './useRuleActions';

interface RuleListProps {
  header: ReactNode;
  onCreateRule: () => void;
}

export function RuleList({ header, onCreateRule }: RuleListProps): ReactElement {
  const { t } = useTranslation('alerts');
  const rules = useAlertRules();
  const isFree = useAccount().data?.plan === 'free';
  const { setRuleActive, showRuleMenu } = useRuleActions();
  const hasRules = Boolean(rules.data?.length);

  return (
    <ScreenList
      data={rules.data}
      extraData={isFree}
      keyExtractor={(rule) => rule.id}
      renderItem={({ item }) => (
        <RuleRow
          rule={item}
          isActive={item.isActive && !isFree}
          onPress={() => showRuleMenu(item)}
          onActiveChange={(isActive) => setRuleActive(item.id, isActive)}
        />
      )}
      header={
        <>
          {header}
          {hasRules && isFree && (
            <Notice
              icon="lock-outline"
              message={t('rules.lapsed')}
              action={{ label: t('rules.seePlans'), onPress: () => void openPaywall('alerts') }}
            />
          )}
          {hasRules && !isFree && <PushPermissionNotice />}
          <QueryState query={rules}>{() => <AnomalySwitch isFree={isFree} />}</QueryState>
        </>
      }
      empty={
        <EmptyState
          icon="bell-plus-outline"
          title={t('rules.emptyTitle')}
          message={t(isFree ? 'rules.emptyMessageFree' : 'rules.emptyMessage')}
          action={{ label: t('rules.create'), onPress: onCreateRule }}
        />
      }
    />
  );
}

function AnomalySwitch({ isFree }: { isFree: boolean }): ReactElement {
  const { t } = useTranslation('alerts');
  const { data: status } = useAlertStatus();
  const activation = useSetAnomalyFeedActive();
  const { runProWrite } = useAlertWrite();
  return (
    <ListGroup>
      <SwitchRow
        icon="pulse"
        tone="info"
        label={t('rules.anomalies')}
        description={t('rules.anomaliesHint')}
        value={!isFree && Boolean(status?.isAnomalyFeedActive)}
        onChange={(isActive) => runProWrite(() => activation.mutateAsync(isActive))}
      />
    </ListGroup>
  );
}
