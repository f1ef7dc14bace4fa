import { AxiosError } from 'axios';
import { httpClient } from '../src/services/http';

/** Throw or return one from a reply to have the server refuse. */
export function refusal(status, code, message = 'The server said no.') {
  const response = { status, data: { error: { code, message } } };
  return new AxiosError(message, undefined, undefined, undefined, response);
}

/**
 * Answers the app's HTTP calls from a table such as `{ 'GET /v1/me': user }`, whose values may be
 * functions of the call. Any other call finds the server unreachable. Returns the calls made.
 */
export function fakeServer(replies) {
  const calls = [];
  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = { route, body, params: config.params, headers: config.headers };
    calls.push(call);
    if (!(route in replies)) throw new AxiosError('Network Error');
    const data = typeof replies[route] === 'function' ? await replies[route](call) : replies[route];
    if (data instanceof Error) throw data;
    return { status: 200, data, headers: {}, config };
  };
  return calls;
}

export function memoryTokenStore(values = {}) {
  return {
    values,
    read: async (key) => values[key] ?? null,
    write: async (key, value) => void (values[key] = value),
    clear: async (key) => void Reflect.deleteProperty(values, key),
  };
}
