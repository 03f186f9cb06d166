/** A 24-hour time dialog that is visible while it is mounted. Times are `HH:mm`. */
export interface TimePickerProps {
  title: string;
  initialTime: string;
  onConfirm: (time: string) => void;
  onDismiss: () => void;
}
