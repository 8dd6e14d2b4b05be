import type { ReactElement } from 'react';

import type { TimePickerProps } from '../src/services/Services';
import { useTheme } from '../src/theme/ThemeProvider';

export function BrowserTimePicker({ time, label, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      className="min-h-12 rounded-control bg-muted-background px-4 font-semibold text-label text-foreground"
      style={{ colorScheme: useTheme().scheme }}
      onChange={({ target }) => {
        if (target.value !== '') {
          onChange(target.value);
        }
      }}
    />
  );
}
