import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

/** The system's picker. It is open while mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
