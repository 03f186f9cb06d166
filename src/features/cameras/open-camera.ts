import { router } from 'expo-router';

export function openCamera(cameraId: string): void {
  router.navigate({ pathname: '/cameras/[id]', params: { id: cameraId } });
}
