import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type BodyCreateImport,
  chooseImportAsset,
  commitImport,
  correctImportRow,
  correctImportRows,
  createImport,
  discardImport,
  dismissImportRows,
  getImportTemplate,
  type ImportAssetInput,
  type ImportAssetResponse,
  type ImportCommitInput,
  type ImportDismissalInput,
  type UploadSettingsResponse,
  type ImportResponse,
  type ImportRowFilter,
  type ImportRowInput,
  type ImportRowResponse,
  type ImportSelectionResponse,
  type ImportTemplateResponse,
  type Language,
  refreshImport,
  undoImport,
} from './generated';
import {
  getImportOptions,
  getUploadSettingsOptions,
  getUploadSettingsQueryKey,
  getImportQueryKey,
  getImportRowOptions,
  getImportRowQueryKey,
  getImportSelectionOptions,
  getImportSelectionQueryKey,
  listImportAssetsInfiniteOptions,
  listImportAssetsQueryKey,
  listImportRowsInfiniteOptions,
  listImportRowsQueryKey,
  listImportsInfiniteOptions,
  listImportsQueryKey,
} from './generated/@tanstack/react-query.gen';
import { multipartOptions } from './multipart';
import { cursorPaging, selectItems } from './paging';
import { queryClient } from './queryClient';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export type ImportBroker = NonNullable<BodyCreateImport['broker']>;

const PARSING_POLL_INTERVAL_MS = 500;
const ASSET_PAGE_SIZE = 1000;

/** A review needs a connection and can be very large, so it stays out of the offline cache. */
const transientOptions = { meta: { isPersisted: false }, gcTime: 60_000 };

function buildOptions(importId: string): { path: { import_id: string } } {
  return { path: { import_id: importId } };
}

function buildRowPath(
  importId: string,
  rowIndex: number,
): { import_id: string; row_index: number } {
  return { import_id: importId, row_index: rowIndex };
}

function cacheBatch(batch: ImportResponse): void {
  queryClient.setQueryData(getImportQueryKey(buildOptions(batch.id)), batch);
}

/** The queries that a change to a review makes stale. It changes no figure of the ledger. */
function getReviewKeys(importId: string): unknown[][] {
  const options = buildOptions(importId);
  return [
    listImportsQueryKey(),
    getImportQueryKey(options),
    listImportRowsQueryKey(options),
    getImportSelectionQueryKey(options),
    listImportAssetsQueryKey(options),
  ];
}

export function invalidateReview(importId: string): void {
  for (const queryKey of getReviewKeys(importId)) void queryClient.invalidateQueries({ queryKey });
}

export function useUploadSettings(): UseQueryResult<UploadSettingsResponse> {
  return useQuery(getUploadSettingsOptions());
}

export function useImports(): UseInfiniteQueryResult<ImportResponse[]> {
  return useInfiniteQuery({
    ...listImportsInfiniteOptions(),
    ...cursorPaging,
    select: selectItems,
    staleTime: 0,
  });
}

/** Polls while the files are being read. */
export function useImport(importId: string): UseQueryResult<ImportResponse> {
  return useQuery({
    ...getImportOptions(buildOptions(importId)),
    ...transientOptions,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'parsing' ? PARSING_POLL_INTERVAL_MS : false,
  });
}

export function useImportRows(
  importId: string,
  status: ImportRowFilter | null,
): UseInfiniteQueryResult<ImportRowResponse[]> {
  return useInfiniteQuery({
    ...listImportRowsInfiniteOptions({ ...buildOptions(importId), query: { status } }),
    ...cursorPaging,
    ...transientOptions,
    select: selectItems,
    // The list keeps its height, and so its scroll position, while another filter loads.
    placeholderData: keepPreviousData,
  });
}

export function useImportRow(
  importId: string,
  rowIndex: number,
): UseQueryResult<ImportRowResponse> {
  return useQuery({
    ...getImportRowOptions({ path: buildRowPath(importId, rowIndex) }),
    ...transientOptions,
    // A form must not start from a cached row that another correction has changed.
    gcTime: 0,
  });
}

export function useImportSelection(importId: string): UseQueryResult<ImportSelectionResponse> {
  return useQuery({ ...getImportSelectionOptions(buildOptions(importId)), ...transientOptions });
}

export function useImportAssets(importId: string): UseInfiniteQueryResult<ImportAssetResponse[]> {
  return useInfiniteQuery({
    ...listImportAssetsInfiniteOptions({
      ...buildOptions(importId),
      query: { limit: ASSET_PAGE_SIZE },
    }),
    ...cursorPaging,
    ...transientOptions,
    select: selectItems,
  });
}

export function useImportTemplate(): ApiMutation<ImportTemplateResponse, Language> {
  return useApiMutation({
    send: (language) => getImportTemplate({ query: { language } }),
    invalidatedKeys: [],
  });
}

export function useCreateImport(
  onProgress: (fraction: number) => void,
): ApiMutation<ImportResponse, { portfolioId: string; body: BodyCreateImport }> {
  return useApiMutation({
    send: ({ portfolioId, body }) =>
      createImport({
        path: { portfolio_id: portfolioId },
        body,
        ...multipartOptions,
        onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
      }),
    invalidatedKeys: [listImportsQueryKey(), getUploadSettingsQueryKey()],
    onSuccess: cacheBatch,
  });
}

export function useRefreshImport(importId: string): ApiMutation<unknown> {
  return useApiMutation({
    send: () => refreshImport(buildOptions(importId)),
    invalidatedKeys: getReviewKeys(importId),
  });
}

export function useCorrectImportRow(
  importId: string,
  rowIndex: number,
): ApiMutation<ImportRowResponse, ImportRowInput> {
  const path = buildRowPath(importId, rowIndex);
  return useApiMutation({
    send: (body) => correctImportRow({ path, body }),
    invalidatedKeys: getReviewKeys(importId),
    onSuccess(row) {
      // Only a row that still has an error stays on screen.
      if (row.status === 'error') queryClient.setQueryData(getImportRowQueryKey({ path }), row);
    },
  });
}

export function useCorrectImportRows(
  importId: string,
  errorCode: string,
): ApiMutation<unknown, ImportRowInput> {
  return useApiMutation({
    send: (body) => correctImportRows({ ...buildOptions(importId), query: { errorCode }, body }),
    invalidatedKeys: getReviewKeys(importId),
  });
}

export function useChooseImportAsset(
  importId: string,
): ApiMutation<unknown, { referenceId: string; body: ImportAssetInput }> {
  return useApiMutation({
    send: ({ referenceId, body }) =>
      chooseImportAsset({ path: { import_id: importId, reference_id: referenceId }, body }),
    invalidatedKeys: getReviewKeys(importId),
  });
}

export function useDismissImportRows(importId: string): ApiMutation<unknown, ImportDismissalInput> {
  return useApiMutation({ send: (body) => dismissImportRows({ ...buildOptions(importId), body }) });
}

export function useCommitImport(importId: string): ApiMutation<ImportResponse, ImportCommitInput> {
  return useApiMutation({
    send: (body) => commitImport({ ...buildOptions(importId), body }),
    onSuccess: cacheBatch,
  });
}

export function useDiscardImport(importId: string): ApiMutation<unknown> {
  return useApiMutation({
    send: () => discardImport(buildOptions(importId)),
    invalidatedKeys: getReviewKeys(importId),
  });
}

export function useUndoImport(importId: string): ApiMutation<ImportResponse> {
  return useApiMutation({ send: () => undoImport(buildOptions(importId)), onSuccess: cacheBatch });
}
