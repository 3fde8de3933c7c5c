import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRequestCode, useVerifyCode } from '@/api/auth';
import { Button, Card, Column, ErrorNotice, Screen, showToast, Text } from '@/components';
import { Input } from '@/components/form';
import { useTranslation } from '@/i18n';
import { useErrorMessage } from '@/i18n/useErrorMessage';
import { spacing, textVariants } from '@/theme';

const CODE_LENGTH = 6;

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const codeRequest = useRequestCode();
  const verification = useVerifyCode();
  const [code, setCode] = useState('');

  // The field has no maxLength, which would cut a pasted "123 456" before its space is removed.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verification.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verification.mutate({ email, code: digits });
    else verification.reset();
  }

  function resendCode(): void {
    changeCode('');
    codeRequest.mutate(email, { onSuccess: () => showToast(t('code.resent')) });
  }

  return (
    <Screen title={t('code.title')} onBack={onChangeEmail}>
      <Card>
        <Text variant="description">{t('code.description', { email })}</Text>
        <Input
          label={t('code.label')}
          value={code}
          onChangeText={changeCode}
          error={verification.isError ? getErrorMessage(verification.error) : undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
        <Button
          label={t('code.submit')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate({ email, code })}
        />
      </Card>
      <ErrorNotice error={codeRequest.error} />
      <Column gap="none">
        <Button
          label={t('code.resend')}
          variant="text"
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button label={t('code.changeEmail')} variant="text" onPress={onChangeEmail} />
      </Column>
    </Screen>
  );
}

const { fontFamily, fontSize } = textVariants.figureLarge;

const styles = StyleSheet.create({
  code: { minHeight: 60, fontFamily, fontSize, letterSpacing: spacing.sm, textAlign: 'center' },
});
