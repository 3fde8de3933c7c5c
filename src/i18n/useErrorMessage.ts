import { useCallback } from 'react';

import { useFormat } from '@/format';

import { getErrorMessage } from './errorMessage';

export function useErrorMessage(): (error: unknown) => string {
  const formatter = useFormat();
  return useCallback((error) => getErrorMessage(error, formatter), [formatter]);
}
