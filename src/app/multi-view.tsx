export { MultiViewScreen as default } from '@/features/cameras/multi-view/multi-view-screen';
