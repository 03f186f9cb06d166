/** Several frames, within which a React commit reaches the native views. */
const MOUNT_DELAY_MS = 100;

/**
 * Android runs a view command before the prop and child updates of the same frame, so a command
 * that depends on them must wait. Returns the function that cancels `runCommand`.
 */
export function scheduleViewCommand(runCommand: () => void): () => void {
  const timer = setTimeout(runCommand, MOUNT_DELAY_MS);
  return () => clearTimeout(timer);
}
