import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy in front of a test's own server, which can delay packets or lose them. */
export async function startFaultyLink(serverUrl, { delayMs = 0 } = {}) {
  const ends = new Set();
  let isSilent = false;

  function carry(from, to, line) {
    ends.add(from);
    function pass(deliver) {
      // Once a connection has lost a packet, nothing more of it gets through, its closing included.
      line.isBroken ||= isSilent;
      if (!line.isBroken) setTimeout(deliver, delayMs);
    }
    from.on('data', (chunk) => pass(() => to.write(chunk)));
    from.on('close', () => pass(() => to.end()));
    from.on('error', () => {});
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: '127.0.0.1', port: new URL(serverUrl).port, noDelay: true });
    const line = { isBroken: false };
    carry(client, server, line);
    carry(server, client, line);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** Closes every connection, as both ends can tell. */
  const cut = () => ends.forEach((end) => end.destroy());

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    cut,
    /** Drops every packet from now on, and tells neither end. */
    silence: () => void (isSilent = true),
    restore: () => void (isSilent = false),
    close() {
      proxy.close();
      cut();
    },
  };
}
