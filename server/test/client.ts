import { io } from 'socket.io-client';

/** Calls a server over real HTTP and sockets, as a guest or with a token. */
export function createClient(url, accessToken) {
  const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : {};

  async function send(method, path, body, headers = {}) {
    const isJson = Array.isArray(body) || body?.constructor === Object;
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...authorization,
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const type = reply.headers.get('content-type') ?? '';
    const content = type.startsWith('application/json') ? await reply.json() : await reply.text();
    return { status: reply.status, headers: reply.headers, body: content };
  }

  return {
    send,
    get: (path) => send('GET', path),
    post: (path, body, headers) => send('POST', path, body, headers),
    put: (path, body) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
    connect: (address = url) => connectSocket(address, { extraHeaders: authorization }),
  };
}

/**
 * A connected socket that records what it hears. `next(event)` gives that event's payloads one by
 * one, including those that came before the call, so a test cannot miss one.
 */
export async function connectSocket(url, options) {
  const socket = io(url, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  const heard = [];
  const taken = new Set();
  socket.onAny((event, payload) => heard.push({ event, payload }));

  async function next(event, matches = () => true) {
    for (;;) {
      const found = heard.find(
        (one) => one.event === event && !taken.has(one) && matches(one.payload),
      );
      if (found) {
        taken.add(found);
        return found.payload;
      }
      await new Promise((resolve) => socket.once(event, resolve));
    }
  }

  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return Object.assign(socket, { heard, next });
}
