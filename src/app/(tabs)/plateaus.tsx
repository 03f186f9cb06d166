export { PlateausScreen as default } from '@/features/plateaus/list/plateaus-screen';
