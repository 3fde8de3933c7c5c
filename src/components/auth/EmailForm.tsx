import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useRequestCode } from '@/api/auth';
import { Button, Card, ErrorNotice, Notice, Screen, Text } from '@/components';
import { LegalLinks } from '@/components/account/LegalLinks';
import { emailSchema, TextField } from '@/components/form';
import { useTranslation } from '@/i18n';
import { useSession } from '@/state/session';

import { PasskeySignInButton } from './PasskeySignInButton';

const schema = z.object({ email: emailSchema });

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const hasSessionExpired = useSession(({ signInReason }) => signInReason === 'sessionExpired');
  const codeRequest = useRequestCode();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: defaultEmail } });

  const submitForm = form.handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <Screen title={t('signIn.title')} onBack={() => router.dismissTo('/welcome')}>
      {hasSessionExpired && <Notice kind="warning" message={t('errors.unauthorized')} />}
      <Card>
        <Text variant="description">{t('signIn.description')}</Text>
        <TextField
          control={form.control}
          name="email"
          label={t('signIn.emailLabel')}
          placeholder={t('signIn.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void submitForm()}
        />
        <ErrorNotice error={codeRequest.error} />
        <Button
          label={t('signIn.sendCode')}
          isLoading={codeRequest.isPending}
          onPress={() => void submitForm()}
        />
      </Card>
      <PasskeySignInButton />
      <Text variant="caption" align="center">
        {t('signIn.dataProtection')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
