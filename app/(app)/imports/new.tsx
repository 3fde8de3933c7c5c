import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useUploadSettings } from '@/api/imports';
import { useWriteGuard } from '@/api/useWriteGuard';
import {
  Button,
  ErrorNotice,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  Screen,
  Text,
} from '@/components';
import { describeSource, parseSource } from '@/components/imports/sources';
import { ExportGuide } from '@/components/imports/upload/ExportGuide';
import { pickSource } from '@/components/imports/upload/pickSource';
import { TemplateRow } from '@/components/imports/upload/TemplateRow';
import { useUpload } from '@/components/imports/upload/useUpload';
import { useTranslation } from '@/i18n';

export default function NewImportScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { portfolioId, broker } = useLocalSearchParams<{ portfolioId?: string; broker?: string }>();
  const { offlineMessage, checkCanWrite } = useWriteGuard('import');
  const { portfolioName, startUpload, progress, error } = useUpload(portfolioId);
  const [source, setSource] = useState(parseSource(broker));
  const settings = useUploadSettings().data;
  const isAiBlocked = source === 'ai' && settings?.isAiAvailable === false;

  async function changeSource(): Promise<void> {
    setSource((await pickSource(source, settings?.recentBrokers ?? [])) ?? source);
  }

  function chooseFiles(): void {
    if (checkCanWrite()) void startUpload(source);
  }

  const footer = (
    <>
      {offlineMessage !== null && (
        <Notice kind="warning" icon="cloud-off-outline" message={offlineMessage} />
      )}
      {offlineMessage === null && <ErrorNotice error={error} />}
      {progress === null ? (
        <Text variant="captionMedium" align="center">
          {t('new.formats')}
        </Text>
      ) : (
        <ProgressBar label={t('new.uploading')} fraction={progress} />
      )}
      <Button
        label={t('new.chooseFiles')}
        icon="file-upload-outline"
        isLoading={progress !== null}
        disabled={offlineMessage !== null || isAiBlocked}
        onPress={chooseFiles}
      />
    </>
  );

  return (
    <Screen
      title={t('new.title')}
      subtitle={portfolioName}
      actions={
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={() => router.push('/imports')}
        />
      }
      footer={footer}
    >
      <ListGroup title={t('new.broker')}>
        <ListRow {...describeSource(source)} onPress={() => void changeSource()} />
      </ListGroup>
      {isAiBlocked && <Notice kind="warning" message={t('errors.ai_import_unavailable')} />}
      {source === 'ai' && !isAiBlocked && (
        <Notice kind="warning" title={t('new.aiTitle')} message={t('new.aiMessage')} />
      )}
      <ExportGuide source={source} onSourceChange={setSource} />
      <ListGroup>
        <TemplateRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="calendar-start-outline"
          label={t('new.fullHistoryTitle')}
          description={t('new.fullHistory')}
        />
        <ListRow
          icon="shield-check-outline"
          label={t('new.privacyTitle')}
          description={t('new.privacy')}
        />
      </ListGroup>
    </Screen>
  );
}
