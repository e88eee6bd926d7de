/** The platform's date and time picker. Each opening ends in one `onConfirm` or one `onCancel`. */
export interface DateTimePickerProps {
  isOpen: boolean;
  /** The date and time selected when the picker opens. */
  value: Date;
  /** `date` asks only for the day and keeps the time of `value`. Defaults to `datetime`. */
  mode?: 'date' | 'datetime';
  /** The heading of the sheet. Android's dialogs have none. */
  title?: string;
  onConfirm(date: Date): void;
  onCancel(): void;
}
