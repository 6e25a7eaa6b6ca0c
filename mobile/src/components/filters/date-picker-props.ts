export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. It belongs to no timezone, so the phone's own cannot shift it. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}
