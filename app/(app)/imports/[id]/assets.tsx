import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useImportAssets } from '@/api/imports';
import { ListGroup, Notice, QueryState, ScreenFrame, ScreenList } from '@/components';
import { ImportAssetRow } from '@/components/imports/matching/ImportAssetRow';
import { needsConfirmation } from '@/components/imports/matching/needsConfirmation';
import { useTranslation } from '@/i18n';

export default function ImportAssetsScreen(): ReactElement {
  const { t } = useTranslation('imports');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useImportAssets(id);

  return (
    <ScreenFrame title={t('assets.confirmTitle')}>
      <ScreenList
        data={query.data?.filter(needsConfirmation)}
        keyExtractor={(reference) => reference.id}
        renderItem={({ item }) => (
          <ListGroup>
            <ImportAssetRow importId={id} reference={item} />
          </ListGroup>
        )}
        header={
          <QueryState query={query}>{() => <Notice message={t('assets.hint')} />}</QueryState>
        }
        pagination={query}
      />
    </ScreenFrame>
  );
}
