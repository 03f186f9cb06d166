export { TrafficAnswerScreen as default } from '@/features/voice/answer-screens';
