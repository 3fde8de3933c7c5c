import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ImportResponse } from '@/api/generated';
import { useUploadSettings } from '@/api/imports';
import { Card, EmptyState, LoadingState, ProgressBar, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { DiscardButton } from './DiscardButton';
import { FileErrors } from './FileErrors';
import { useImportTexts } from '../useImportTexts';

export interface BatchProps {
  batch: ImportResponse;
}

function restartImport({ portfolioId }: ImportResponse, broker?: string): void {
  router.replace({ pathname: '/imports/new', params: { portfolioId, broker } });
}

export function ParsingScreen({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { describeFiles } = useImportTexts();
  return (
    <Screen
      title={t('result.title')}
      subtitle={describeFiles(batch)}
      actions={<DiscardButton importId={batch.id} />}
    >
      <Card>
        <LoadingState />
        <Text role="heading" variant="heading" align="center">
          {t('parsing.title')}
        </Text>
        {batch.progress > 0 && <ProgressBar label={t('parsing.title')} fraction={batch.progress} />}
        <Text variant="description" align="center">
          {t('parsing.message')}
        </Text>
      </Card>
    </Screen>
  );
}

export function FailedScreen({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { describeError, describeFiles } = useImportTexts();
  const isAiAvailable = useUploadSettings().data?.isAiAvailable;
  const detectedBroker = batch.errorParams.detectedBroker ?? batch.errorParams.broker;
  const aiAction = { label: t('failed.tryAi'), onPress: () => restartImport(batch, 'ai') };
  return (
    <Screen title={t('result.title')} subtitle={describeFiles(batch)}>
      <EmptyState
        icon="file-alert-outline"
        tone="negative"
        title={t('failed.title')}
        message={describeError(batch)}
        action={{ label: t('failed.retry'), onPress: () => restartImport(batch, detectedBroker) }}
        secondaryAction={
          isAiAvailable && batch.errorCode === 'unknown_format' ? aiAction : undefined
        }
      />
      {batch.files.length > 1 && <FileErrors files={batch.files} />}
    </Screen>
  );
}

export function DiscardedScreen({ batch }: BatchProps): ReactElement {
  const { t } = useTranslation('imports');
  const { describeFiles } = useImportTexts();
  return (
    <Screen title={t('result.title')} subtitle={describeFiles(batch)}>
      <EmptyState
        icon="undo-variant"
        title={t(batch.committedAt ? 'statuses.undone' : 'statuses.discarded')}
        message={t('discarded.message')}
        action={{ label: t('history.import'), onPress: () => restartImport(batch) }}
      />
    </Screen>
  );
}
