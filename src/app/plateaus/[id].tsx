export { PlateauDetailScreen as default } from '@/features/plateaus/detail/plateau-detail-screen';
