import { create } from 'zustand';

const SLOW_REQUEST_MS = 1000;

export const useRequestProgress = create(() => ({ slowRequestCount: 0 }));

function addToSlowRequestCount(delta: number): void {
  useRequestProgress.setState(({ slowRequestCount }) => ({
    slowRequestCount: slowRequestCount + delta,
  }));
}

/** Counts `request` as slow from SLOW_REQUEST_MS after its start until it settles. */
export function trackRequest<Response>(request: Promise<Response>): Promise<Response> {
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    addToSlowRequestCount(1);
  }, SLOW_REQUEST_MS);

  return request.finally(() => {
    clearTimeout(timer);
    if (isSlow) addToSlowRequestCount(-1);
  });
}
