export { FollowRoutesScreen as default } from '@/features/alerts/follow/follow-routes-screen';
