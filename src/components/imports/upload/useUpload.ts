import { router } from 'expo-router';
import { useState } from 'react';

import { useCreateImport, useUploadSettings } from '@/api/imports';
import { useCreatePortfolio, usePortfolios } from '@/api/portfolios';
import { pickOption } from '@/components';
import { runLimitedAction } from '@/components/account/proGate';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import type { PickedDocument } from '@/services/documentPicker';

import type { ImportSource } from '../sources';
import { checkUploadLimits } from './checkUploadLimits';

interface Upload {
  /** The portfolio that receives the files. Undefined if it is still to be chosen or created. */
  portfolioName: string | undefined;
  /** Asks for the files and, if needed, the portfolio; then uploads and opens the review. */
  startUpload: (source: ImportSource) => Promise<void>;
  /** The fraction sent, or null when no upload is in progress. */
  progress: number | null;
  error: unknown;
}

export function useUpload(givenPortfolioId: string | undefined): Upload {
  const { t } = useTranslation('imports');
  const { documentPicker, fileStorage } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const limits = useUploadSettings().data;
  const portfolios = usePortfolios();
  const createPortfolio = useCreatePortfolio();
  const createImport = useCreateImport(setProgress);
  const items = portfolios.data?.items ?? [];
  const knownPortfolio =
    items.length === 1 ? items[0] : items.find(({ id }) => id === givenPortfolioId);

  async function resolvePortfolioId(): Promise<string | undefined> {
    const list = portfolios.data ?? (await portfolios.refetch({ throwOnError: true })).data;
    const options = (list?.items ?? []).map(({ id, name }) => ({ value: id, label: name }));
    if (options.length > 1) return pickOption({ title: t('new.portfolio'), options });
    if (options[0]) return options[0].value;
    const name = t('new.firstPortfolioName');
    return (await createPortfolio.mutateAsync({ name, kind: 'real' })).id;
  }

  async function uploadDocuments(documents: PickedDocument[], source: ImportSource): Promise<void> {
    if (limits) checkUploadLimits(documents, limits);
    setProgress(0);
    const portfolioId = givenPortfolioId ?? (await resolvePortfolioId());
    if (portfolioId === undefined) return;
    const body = {
      file: documents.map(({ uploadPart }) => uploadPart),
      broker: source === 'automatic' ? null : source,
    };
    const batch = await runLimitedAction('portfolios', () =>
      createImport.mutateAsync({ portfolioId, body }),
    );
    if (batch) router.replace({ pathname: '/imports/[id]', params: { id: batch.id } });
  }

  async function startUpload(source: ImportSource): Promise<void> {
    setError(null);
    try {
      const documents = await documentPicker.pickDocuments();
      if (documents.length === 0) return;
      // The picker leaves readable copies of the statements in the cache directory.
      await uploadDocuments(documents, source).finally(() => fileStorage.deleteAllFiles());
    } catch (uploadError) {
      setError(uploadError);
    } finally {
      setProgress(null);
    }
  }

  return { portfolioName: knownPortfolio?.name, startUpload, progress, error };
}
