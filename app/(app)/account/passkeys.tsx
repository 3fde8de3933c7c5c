import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import type { PasskeyResponse } from '@/api/generated';
import { useCreatePasskey, useDeletePasskey, usePasskeys } from '@/api/passkeys';
import { useWriteGuard } from '@/api/useWriteGuard';
import {
  Button,
  confirmAction,
  EmptyState,
  ErrorNotice,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  Screen,
  showToast,
  Text,
  useErrorToast,
} from '@/components';
import { useFormat } from '@/format';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';

const MAX_NAME_LENGTH = 60;

function PasskeyRow({ passkey }: { passkey: PasskeyResponse }): ReactElement {
  const { t } = useTranslation(['account', 'ui']);
  const { formatDate } = useFormat();
  const showErrorToast = useErrorToast();
  const { checkCanWrite } = useWriteGuard();
  const deletion = useDeletePasskey();
  const { id, name, createdAt, lastUsedAt } = passkey;

  async function removePasskey(): Promise<void> {
    if (!checkCanWrite()) return;
    const isConfirmed = await confirmAction({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage', { name }),
      confirmLabel: t('ui:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(id, { onError: showErrorToast });
  }

  return (
    <ListRow
      icon="key-outline"
      label={name}
      description={t(lastUsedAt ? 'passkeys.lastUsed' : 'passkeys.created', {
        date: formatDate(lastUsedAt ?? createdAt),
      })}
      trailing={
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={t('passkeys.remove', { name })}
          onPress={() => void removePasskey()}
        />
      }
    />
  );
}

function AddPasskeyButton(): ReactElement {
  const { t } = useTranslation('account');
  const { passkeys } = useServices();
  const { offlineMessage } = useWriteGuard();
  const creation = useCreatePasskey();
  const disabledReason = passkeys.isSupported() ? offlineMessage : t('passkeys.unsupported');

  function addPasskey(): void {
    const deviceName = Constants.deviceName || t('passkeys.defaultName');
    creation.mutate([...deviceName].slice(0, MAX_NAME_LENGTH).join(''), {
      onSuccess: (passkey) => passkey && showToast(t('passkeys.added'), 'success'),
    });
  }

  return (
    <>
      {disabledReason !== null && <Notice message={disabledReason} />}
      <ErrorNotice error={creation.error} />
      <Button
        label={t('passkeys.add')}
        icon="plus"
        isLoading={creation.isPending}
        disabled={disabledReason !== null}
        onPress={addPasskey}
      />
    </>
  );
}

export default function PasskeysScreen(): ReactElement {
  const { t } = useTranslation('account');
  const query = usePasskeys();
  return (
    <Screen title={t('passkeys.title')} footer={<AddPasskeyButton />}>
      <QueryState query={query}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon="key-outline"
              title={t('passkeys.emptyTitle')}
              message={t('passkeys.emptyMessage')}
            />
          ) : (
            <ListGroup>
              {passkeys.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      <Text variant="caption" align="center">
        {t('passkeys.emailNote')}
      </Text>
    </Screen>
  );
}
