import { router } from 'expo-router';

export function openCamera(cameraId: string): void {
  router.push({ pathname: '/cameras/[id]', params: { id: cameraId } });
}
