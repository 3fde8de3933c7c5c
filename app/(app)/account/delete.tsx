import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useDeleteAccount } from '@/api/account';
import { useSubscription } from '@/api/billing';
import { Button, Card, Notice, showToast, Text } from '@/components';
import { deviceStore, openStoreSubscriptions, stores } from '@/components/account/stores';
import { useIsPro } from '@/components/account/proGate';
import { FormScreen, FormSection, TextField } from '@/components/form';
import { useTranslation } from '@/i18n';
import { useIsOffline } from '@/state/connectivity';

function SubscriptionNotice(): ReactElement {
  const { t } = useTranslation('account');
  const isPro = useIsPro();
  const store = useSubscription().data?.store ?? deviceStore;
  const manageAction = {
    label: t('subscription.manage', { store: stores[store].name }),
    onPress: () => openStoreSubscriptions(store),
  };
  return (
    <Notice
      kind={isPro ? 'warning' : 'info'}
      message={t('deletion.subscriptionNotice', { store: stores[store].name })}
      action={isPro ? manageAction : undefined}
    />
  );
}

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const isOffline = useIsOffline();
  const deletion = useDeleteAccount();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const word = t('deletion.confirmationWord');

  async function deleteAccount(): Promise<void> {
    await deletion.mutateAsync();
    showToast(t('deletion.done'), 'success');
  }

  return (
    <FormScreen
      kind="sub"
      title={t('deletion.title')}
      form={form}
      onSubmit={deleteAccount}
      submitLabel={t('deletion.submit')}
      submitVariant="destructive"
      isSubmitDisabled={isOffline || confirmation.trim().toUpperCase() !== word.toUpperCase()}
      confirmDiscard={false}
      guardedAction={null}
    >
      {isOffline && <Notice kind="warning" message={t('deletion.needsConnection')} />}
      <Card>
        <Text role="heading" variant="subheading">
          {t('deletion.heading')}
        </Text>
        <Text variant="description">{t('deletion.description')}</Text>
        <Button
          label={t('deletion.exportFirst')}
          icon="tray-arrow-down"
          variant="secondary"
          onPress={() => router.navigate('/account/export')}
        />
      </Card>
      <SubscriptionNotice />
      <FormSection>
        <TextField
          control={form.control}
          name="confirmation"
          label={t('deletion.confirmationLabel', { word })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </FormSection>
    </FormScreen>
  );
}
