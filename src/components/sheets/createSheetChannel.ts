import { router, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface SheetChannel<Request, Result> {
  /** Resolves after the sheet has unmounted, with undefined if it was dismissed. */
  openSheet: (href: Href, request: Request) => Promise<Result | undefined>;
  /** For the sheet's route. `request` is undefined when a link opened the route directly. */
  useSheetRequest: () => { request: Request | undefined; closeSheet: (result: Result) => void };
}

interface PendingSheet<Request, Result> {
  request: Request;
  resolve: (result: Result | undefined) => void;
}

/** Passes a request that does not fit in route parameters to a sheet route, and its result back. */
export function createSheetChannel<Request, Result>(): SheetChannel<Request, Result> {
  const useStore = create<{ pending: PendingSheet<Request, Result> | null }>(() => ({
    pending: null,
  }));

  function resolvePending(result: Result | undefined): void {
    const { pending } = useStore.getState();
    useStore.setState({ pending: null });
    pending?.resolve(result);
  }

  return {
    openSheet(href, request) {
      resolvePending(undefined);
      Keyboard.dismiss();
      return new Promise((resolve) => {
        useStore.setState({ pending: { request, resolve } });
        router.navigate(href);
      });
    },

    useSheetRequest() {
      const request = useStore(({ pending }) => pending?.request);
      const resultRef = useRef<Result>(undefined);
      // Resolving on unmount covers a swipe and the back button, and lets the caller navigate next.
      useEffect(() => () => resolvePending(resultRef.current), []);

      function closeSheet(result: Result): void {
        if (resultRef.current !== undefined) return;
        resultRef.current = result;
        router.back();
      }

      return { request, closeSheet };
    },
  };
}
