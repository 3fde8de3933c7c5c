import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/services/datePicker';

export function BrowserDatePicker({
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      autoFocus
      aria-label={accessibilityLabel}
      defaultValue={value}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

const style: CSSProperties = { marginTop: 8, padding: 12, fontSize: 16 };
