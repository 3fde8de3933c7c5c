import { getToday } from '@/format';
import { useServices } from '@/services';
import { useSessionActions } from '@/state/useSessionActions';

import { deleteAccount, exportAccount, exportPortfolio, revokeAllSessions } from './generated';
import { type ApiMutation, useApiMutation } from './useApiMutation';

/** A large account's export is several megabytes. */
const EXPORT_TIMEOUT_MS = 120_000;

export type ExportTarget = { kind: 'account' } | { kind: 'portfolio'; portfolioId: string };

interface ExportFile {
  fileName: string;
  mimeType: string;
  content: string;
}

async function fetchExportFile(target: ExportTarget): Promise<ExportFile> {
  const timeout = EXPORT_TIMEOUT_MS;
  if (target.kind === 'portfolio') {
    const { data } = await exportPortfolio({ path: { portfolio_id: target.portfolioId }, timeout });
    return { ...data, mimeType: 'text/csv' };
  }
  const { data } = await exportAccount({ timeout });
  return {
    fileName: `plusvalo-${getToday()}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(data),
  };
}

/** Saves the export and opens the share sheet. */
export function useShareExport(): ApiMutation<void, ExportTarget> {
  const { fileStorage, sharing } = useServices();
  return useApiMutation({
    async send(target) {
      const { fileName, mimeType, content } = await fetchExportFile(target);
      const uri = await fileStorage.writeTextFile(fileName, content);
      return { data: await sharing.shareFile({ uri, fileName, mimeType }) };
    },
    invalidatedKeys: [],
  });
}

/** Signs out and erases the phone's data on success. */
export function useDeleteAccount(): ApiMutation<unknown> {
  const { signOut } = useSessionActions();
  return useApiMutation({ send: () => deleteAccount(), onSuccess: signOut, invalidatedKeys: [] });
}

export function useRevokeAllSessions(): ApiMutation<unknown> {
  const { signOut } = useSessionActions();
  return useApiMutation({
    send: () => revokeAllSessions(),
    onSuccess: signOut,
    invalidatedKeys: [],
  });
}
