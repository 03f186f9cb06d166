export { CameraPickerScreen as default } from '@/features/cameras/multi-view/camera-picker-screen';
