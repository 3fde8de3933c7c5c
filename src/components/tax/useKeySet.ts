import { useMemo, useState } from 'react';

interface KeySet {
  keys: ReadonlySet<string>;
  addKey: (key: string) => void;
  toggleKey: (key: string) => void;
}

/** Holds the expanded, selected or copied rows of a virtualised list, whose rows hold no state. */
export function useKeySet(): KeySet {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  return useMemo(
    () => ({
      keys,
      addKey: (key) => setKeys((previousKeys) => new Set(previousKeys).add(key)),
      toggleKey: (key) =>
        setKeys((previousKeys) => {
          const nextKeys = new Set(previousKeys);
          if (!nextKeys.delete(key)) nextKeys.add(key);
          return nextKeys;
        }),
    }),
    [keys],
  );
}
