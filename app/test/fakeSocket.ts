import { EventEmitter } from 'node:events';

/** The app's socket under Jest. `emit` plays an event from the server; `emitWithAck` is a spy. */
export const fakeSocket = Object.assign(new EventEmitter().setMaxListeners(0), {
  connected: false,
  active: false,
  io: Object.assign(new EventEmitter(), { opts: {} }),
  emitWithAck: jest.fn(async () => ({ ok: true })),
  timeout: () => fakeSocket,
  connect() {
    fakeSocket.connected = true;
    fakeSocket.emit('connect');
  },
  disconnect() {
    if (!fakeSocket.connected) return;
    fakeSocket.connected = false;
    fakeSocket.emit('disconnect', 'io client disconnect');
  },
});
