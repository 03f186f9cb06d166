export { RouteDetailScreen as default } from '@/features/traffic/detail/route-detail-screen';
