import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'time' | 'date';
  title: string;
  /** `HH:mm` for a time, `YYYY-MM-DD` for a date. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
