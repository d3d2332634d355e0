export type TimePickerProps = {
  label: string;
  /** A wall-clock time as HH:mm. */
  value: string;
  onChange(value: string): void;
};
