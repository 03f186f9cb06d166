export { CamerasScreen as default } from '@/features/cameras/list/cameras-screen';
