import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFireInputs } from '@/api/fire';
import { Card, Chevron, IconBadge } from '@/components';
import { useTranslation } from '@/i18n';

import { EntityRow } from '../EntityRow';
import { projectFromInputs } from './fireInputs';
import { FireResult } from './FireResult';

/** Opens the projection, and shows its result once the user has saved inputs. */
export function FireCard({
  currentCapitalEur,
}: {
  currentCapitalEur: string | null;
}): ReactElement {
  const { t } = useTranslation('tracker');
  const inputs = useFireInputs().data?.inputs;
  return (
    <Card onPress={() => router.push('/fire')}>
      <EntityRow
        leading={<IconBadge name="flag-checkered" />}
        title={t('fire.title')}
        subtitle={t('fire.cardHint')}
      >
        <Chevron />
      </EntityRow>
      {inputs && currentCapitalEur !== null && (
        <FireResult
          projection={projectFromInputs(inputs, currentCapitalEur)}
          currentCapitalEur={currentCapitalEur}
        />
      )}
    </Card>
  );
}
