import type { ImportResponse } from '@/api/generated';

export interface BatchProps {
  batch: ImportResponse;
}
