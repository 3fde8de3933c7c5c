import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { useDebouncedValue } from '@/components';

/** Debounces a request body by content, as a form builds a new object on every render. */
export function useDebouncedRequest<Body>(body: Body): { body: Body; isDebouncing: boolean } {
  const [stableBody, setStableBody] = useState(body);
  if (hashKey([body]) !== hashKey([stableBody])) setStableBody(body);
  const debouncedBody = useDebouncedValue(stableBody);
  return { body: debouncedBody, isDebouncing: debouncedBody !== stableBody };
}
