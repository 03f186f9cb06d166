export { RouteAnswerScreen as default } from '@/features/voice/answer-screens';
