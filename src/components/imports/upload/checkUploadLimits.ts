import { ApiError } from '@/api/errors';
import type { UploadSettingsResponse } from '@/api/generated';
import type { PickedDocument } from '@/services/documentPicker';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Throws the refusal that the server would give, without the wait for the upload. */
export function checkUploadLimits(
  documents: PickedDocument[],
  limits: UploadSettingsResponse,
): void {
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
