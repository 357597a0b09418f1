import type { IsoDate } from '@saltchuck/domain';

/** The picker is open while it is mounted. Values are wall-clock text, free of any time zone. */
export interface DateTimePickerProps {
  /** `birthDate` is a date picker that reaches a distant year quickly. */
  mode: 'date' | 'birthDate' | 'time';
  title: string;
  /** `HH:mm` when `mode` is `time`, otherwise `YYYY-MM-DD`. */
  value: string;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
