export { addInvocationId as redirectSystemPath } from '@/features/voice/invocation-id';
