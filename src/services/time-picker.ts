import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** The accessibility label. */
  label: string;
  value: Date;
  isDark: boolean;
  onChange: (value: Date) => void;
  /** Called when a picker that is a dialog has closed. The parent then unmounts it. */
  onClose: () => void;
}

/** The platform's control for a time of day, open while mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
