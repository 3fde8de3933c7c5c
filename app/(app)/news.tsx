import type { ReactElement } from 'react';

import { ScreenFrame } from '@/components';
import { NewsList } from '@/components/tracker/NewsList';
import { useTranslation } from '@/i18n';

export default function NewsScreen(): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <ScreenFrame title={t('news.title')}>
      <NewsList />
    </ScreenFrame>
  );
}
