import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components';
import { opacities } from '@/theme';

/** Dims a result while it belongs to an earlier input. */
export function PendingResult({
  isPending,
  children,
}: {
  isPending: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <Column aria-busy={isPending} style={isPending && styles.pending}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  pending: { opacity: opacities.disabled },
});
