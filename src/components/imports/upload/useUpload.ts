import { router } from 'expo-router';
import { useState } from 'react';

import { ApiError } from '@/api/errors';
import type { UploadSettingsResponse } from '@/api/generated';
import { useCreateImport, useUploadSettings } from '@/api/imports';
import { useCreatePortfolio, usePortfolios } from '@/api/portfolios';
import { pickOption } from '@/components';
import { useProGate } from '@/components/account/useProGate';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import type { PickedDocument } from '@/services/documentPicker';

import type { ImportSource } from '../sources';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Throws the refusal that the server would give, without the wait for the upload. */
function checkLimits(documents: PickedDocument[], limits: UploadSettingsResponse): void {
  const sizes = documents.map(({ sizeBytes }) => sizeBytes ?? 0);
  const message = `The files exceed a limit: sizes=${sizes.join()}`;
  if (documents.length > limits.maxFileCount) {
    const params = { maxFiles: limits.maxFileCount };
    throw new ApiError({ code: 'too_many_files', message, params });
  }
  if (Math.max(...sizes) > limits.maxFileBytes) {
    const params = { maxMegabytes: limits.maxFileBytes / BYTES_PER_MEGABYTE };
    throw new ApiError({ code: 'file_too_large', message, params });
  }
  if (sizes.reduce((total, size) => total + size) > limits.maxUploadBytes) {
    const params = { maxMegabytes: limits.maxUploadBytes / BYTES_PER_MEGABYTE };
    throw new ApiError({ code: 'upload_too_large', message, params });
  }
}

interface Upload {
  /** Asks for the files and, if needed, the portfolio; then uploads and opens the review. */
  startUpload: (source: ImportSource) => Promise<void>;
  /** The fraction sent, or null when no upload is in progress. */
  progress: number | null;
  error: unknown;
}

export function useUpload(givenPortfolioId: string | undefined): Upload {
  const { t } = useTranslation('imports');
  const { documentPicker, fileStorage } = useServices();
  const { runLimitedAction } = useProGate();
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const limits = useUploadSettings().data;
  const portfolios = usePortfolios();
  const createPortfolio = useCreatePortfolio();
  const createImport = useCreateImport(setProgress);

  async function resolvePortfolioId(): Promise<string | undefined> {
    const list = portfolios.data ?? (await portfolios.refetch({ throwOnError: true })).data;
    const options = (list?.items ?? []).map(({ id, name }) => ({ value: id, label: name }));
    if (options.length > 1) return pickOption({ title: t('new.portfolio'), options });
    if (options[0]) return options[0].value;
    const name = t('new.firstPortfolioName');
    return (await createPortfolio.mutateAsync({ name, kind: 'real' })).id;
  }

  async function uploadDocuments(documents: PickedDocument[], source: ImportSource): Promise<void> {
    if (limits) checkLimits(documents, limits);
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
      if (documents.length > 0) await uploadDocuments(documents, source);
      // The picker leaves readable copies of the statements in the cache directory.
      await fileStorage.deleteAllFiles();
    } catch (uploadError) {
      setError(uploadError);
    } finally {
      setProgress(null);
    }
  }

  return { startUpload, progress, error };
}
