import { useMemo, useState } from 'react';

import type { ImportRowResponse, ImportSelectionResponse } from '@/api/generated';
import { useImportSelection } from '@/api/imports';
import type { QueryResult } from '@/components';

interface Choices {
  /** The choice for all new rows, or null for the server's. */
  areAllSelected: boolean | null;
  /** By status and index, so that a choice lapses when its row becomes a duplicate. */
  byRow: Partial<Record<string, boolean>>;
}

export interface RowSelection {
  query: QueryResult<ImportSelectionResponse>;
  selectedIndexes: Set<number>;
  hasSelectedDuplicates: boolean;
  /** True if a new row that the AI import flagged is still unselected. */
  hasUnselectedFlaggedRows: boolean;
  areAllNewRowsSelected: boolean;
  selectRow: (row: ImportRowResponse, isSelected: boolean) => void;
  selectAllNewRows: (isSelected: boolean) => void;
}

/** The user's choices over the server's default selection. It covers rows that are not loaded. */
export function useRowSelection(importId: string): RowSelection {
  const query = useImportSelection(importId);
  const [choices, setChoices] = useState<Choices>({ areAllSelected: null, byRow: {} });

  const selection = useMemo(() => {
    const { newIndexes = [], duplicateIndexes = [], selectedIndexes = [] } = query.data ?? {};
    const { areAllSelected, byRow } = choices;
    const defaultIndexes = new Set(selectedIndexes);
    const isNewRowSelected = (index: number): boolean =>
      byRow[`new:${index}`] ?? areAllSelected ?? defaultIndexes.has(index);
    const selectedNew = newIndexes.filter(isNewRowSelected);
    const flaggedIndexes = newIndexes.filter((index) => !defaultIndexes.has(index));
    const selectedDuplicates = duplicateIndexes.filter((index) => byRow[`duplicate:${index}`]);
    return {
      selectedIndexes: new Set([...selectedNew, ...selectedDuplicates]),
      hasSelectedDuplicates: selectedDuplicates.length > 0,
      hasUnselectedFlaggedRows: !flaggedIndexes.every(isNewRowSelected),
      areAllNewRowsSelected: selectedNew.length === newIndexes.length,
    };
  }, [query.data, choices]);

  return {
    ...selection,
    query,
    selectRow: ({ status, index }, isSelected) =>
      setChoices((previous) => ({
        ...previous,
        byRow: { ...previous.byRow, [`${status}:${index}`]: isSelected },
      })),
    selectAllNewRows: (areAllSelected) => setChoices({ areAllSelected, byRow: {} }),
  };
}
