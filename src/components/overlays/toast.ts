import { create } from 'zustand';

import { playHaptic } from '@/theme';

import { announceMessage } from '../announceMessage';

interface Toast {
  message: string;
  kind: 'success' | 'error' | 'info';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a brief message in place of the current one. Use a dialog for a message that needs an answer. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  if (kind !== 'info') playHaptic(kind === 'success' ? 'success' : 'warning');
  announceMessage(message);
  useToastStore.setState({ toast: { message, kind } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
