import { useServices } from '@/services';

/** A lost view only lowers a count, so a failed request is neither retried nor shown. */
export function useRecordView(cameraId: string): () => void {
  const { client, device } = useServices().backend;
  const params = { path: { id: cameraId } };
  return function recordView() {
    device
      .sendRequest((headers) => client.POST('/cameras/{id}/views', { params, headers }))
      .catch(() => undefined);
  };
}
