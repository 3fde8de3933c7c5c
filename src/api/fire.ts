import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type FireInputs, type FireInputsResponse, saveFireInputs } from './generated';
import { getFireInputsOptions, getFireInputsQueryKey } from './generated/@tanstack/react-query.gen';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useFireInputs(): UseQueryResult<FireInputsResponse> {
  return useQuery(getFireInputsOptions());
}

export function useSaveFireInputs(): ApiMutation<unknown, FireInputs> {
  return useApiMutation({
    send: (body) => saveFireInputs({ body }),
    invalidatedKeys: [getFireInputsQueryKey()],
  });
}
