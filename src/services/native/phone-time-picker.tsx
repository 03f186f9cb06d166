export function PhoneTimePicker() {
  return null;
}
