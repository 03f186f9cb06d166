import { act } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';

export const FAKE_SERVER_URL = 'http://yoroz.test';

export function buildProblemResponse(status, code, { field, headers } = {}) {
  return new Response(JSON.stringify({ status, code, field }), { status, headers });
}

/** A responder that never answers. */
export function stallRequest() {
  return new Promise(() => undefined);
}

/**
 * Replaces `fetch` and `WebSocket`. `responses` maps an endpoint such as `GET /routes` to a JSON
 * body, a `Response`, or a function of the request that returns either. Others answer 503.
 */
export function installFakeServer(initialResponses = {}) {
  const responses = {
    'POST /devices': { id: 'device-id', token: 'device-token' },
    ...initialResponses,
  };
  const requests = [];
  const sockets = new Set();

  async function handleRequest(request) {
    if (!(await getNetworkStateAsync()).isConnected) throw new TypeError('Network request failed');
    const endpoint = `${request.method} ${request.url.replace(FAKE_SERVER_URL, '')}`;
    const text = await request.text();
    const record = {
      endpoint,
      authorization: request.headers.get('authorization'),
      body: text ? JSON.parse(text) : undefined,
    };
    requests.push(record);

    const responder = responses[endpoint] ?? buildProblemResponse(503, 'service_unavailable');
    const result = typeof responder === 'function' ? await responder(record) : responder;
    return result instanceof Response ? result.clone() : new Response(JSON.stringify(result));
  }

  globalThis.fetch = (request, { signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Request aborted')));
      handleRequest(request).then(resolve, reject);
    });

  globalThis.WebSocket = class {
    constructor() {
      sockets.add(this);
    }
    close() {
      sockets.delete(this);
    }
  };

  return {
    sockets,
    setResponse(endpoint, responder) {
      responses[endpoint] = responder;
    },
    getRequests: (endpoint) => requests.filter((request) => request.endpoint === endpoint),
    announceUpdate: (feed) =>
      act(async () =>
        sockets.forEach((socket) => socket.onmessage({ data: JSON.stringify({ feed }) })),
      ),
  };
}
