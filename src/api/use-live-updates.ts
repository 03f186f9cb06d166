import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as v from 'valibot';

import { SECOND_MS } from '@/lib/time';
import { useIsForeground } from '@/lib/use-is-foreground';
import { useServices } from '@/services';

import type { Backend } from './backend';
import { isListQuery } from './list-query';
import { useIsOnline } from './use-freshness';

const MAX_RECONNECT_DELAY_MS = 8 * SECOND_MS;

const messageSchema = v.pipe(v.string(), v.parseJson(), v.object({ feed: v.string() }));

/** A request in flight can predate the change, so its query is invalidated when it has ended. */
function invalidateAfterRequest(queryClient: QueryClient, filters: QueryFilters): void {
  for (const { queryKey, promise } of queryClient.getQueryCache().findAll(filters)) {
    void Promise.allSettled([promise]).then(() =>
      queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false }),
    );
  }
}

function connectToUpdates({ baseUrl, queryClient }: Backend): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = SECOND_MS;

  function openSocket(): void {
    socket = new WebSocket(`${baseUrl.replace(/^http/i, 'ws')}/updates`);
    socket.onopen = () => {
      reconnectDelayMs = SECOND_MS;
      // Changes are not announced again after a disconnection.
      invalidateAfterRequest(queryClient, { predicate: isListQuery });
    };
    socket.onmessage = (event) => {
      const message = v.safeParse(messageSchema, event.data);
      if (message.success) invalidateAfterRequest(queryClient, { queryKey: [message.output.feed] });
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}

/** Refetches a visible list when the server announces a change. Disconnects in the background. */
export function useLiveUpdates(): void {
  const { backend } = useServices();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(
    () => (isForeground && isOnline ? connectToUpdates(backend) : undefined),
    [backend, isForeground, isOnline],
  );
}
