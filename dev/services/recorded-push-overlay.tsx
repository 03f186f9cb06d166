export function RecordedPushOverlay() {
  return null;
}
