/** The platform's date and time picker. Each opening ends in one `onConfirm` or one `onCancel`. */
export interface DateTimePickerProps {
  isOpen: boolean;
  /** The date and time selected when the picker opens. */
  value: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}
