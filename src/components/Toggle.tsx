import type { ReactElement } from 'react';

import { playHaptic } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

export interface BooleanControlProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

type ToggleProps = BooleanControlProps & TouchableProps & { role: 'switch' | 'checkbox' };

/** The target of a switch or checkbox. `children` draw its state. */
export function Toggle({ label, value, onChange, ...props }: ToggleProps): ReactElement {
  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return <Touchable {...props} aria-label={label} aria-checked={value} onPress={toggleValue} />;
}
