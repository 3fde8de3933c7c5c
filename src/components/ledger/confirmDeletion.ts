import { confirmAction } from '@/components';
import { i18n } from '@/i18n';

export function confirmDeletion(content: { title: string; message: string }): Promise<boolean> {
  const confirmLabel = i18n.t('actions.delete', { ns: 'ui' });
  return confirmAction({ ...content, confirmLabel, isDestructive: true });
}
