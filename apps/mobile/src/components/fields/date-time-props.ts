export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** "2027-01-04" or "08:00"; empty if nothing is chosen. */
  value: string;
  invalid?: boolean;
  onChange: (value: string) => void;
}
