import type { ReactElement } from 'react';

import { useImportTemplate } from '@/api/imports';
import { useWriteGuard } from '@/api/useWriteGuard';
import { ListRow, useErrorToast } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { useSettings } from '@/state/settings';

export function TemplateRow(): ReactElement {
  const { t } = useTranslation('imports');
  const { fileStorage, sharing } = useServices();
  const { checkCanWrite } = useWriteGuard('import');
  const language = useSettings((settings) => settings.language);
  const template = useImportTemplate();
  const showError = useErrorToast();

  async function shareTemplate(): Promise<void> {
    if (!checkCanWrite()) return;
    const { fileName, content } = await template.mutateAsync(language);
    const uri = await fileStorage.writeTextFile(fileName, content);
    await sharing.shareFile({ uri, fileName, mimeType: 'text/csv' });
  }

  return (
    <ListRow
      icon="tray-arrow-down"
      label={t('new.template')}
      description={t('new.templateHint')}
      disabled={template.isPending}
      onPress={() => void shareTemplate().catch(showError)}
    />
  );
}
