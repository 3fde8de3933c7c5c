import type { ImportRowResponse } from '@/api/generated';

import type { BatchProps } from '../BatchProps';

export interface CorrectionProps extends BatchProps {
  row: ImportRowResponse;
  /** Switches from a screen that asks one question to the form with every field. */
  onEditAll?: () => void;
}
