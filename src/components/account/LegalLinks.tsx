import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Button, Row } from '@/components';
import { useTranslation } from '@/i18n';

/** The operator's terms and privacy policy, which both stores require beside a subscription. */
export function LegalLinks(): ReactElement | null {
  const { t } = useTranslation('account');
  const links = [
    { label: t('legal.terms'), url: process.env.EXPO_PUBLIC_TERMS_URL ?? '' },
    { label: t('legal.privacy'), url: process.env.EXPO_PUBLIC_PRIVACY_URL ?? '' },
  ].filter(({ url }) => url !== '');

  if (links.length === 0) return null;
  return (
    <Row justify="center" gap="none" wrap>
      {links.map(({ label, url }) => (
        <Button
          key={label}
          label={label}
          variant="text"
          size="small"
          onPress={() => void openURL(url)}
        />
      ))}
    </Row>
  );
}
