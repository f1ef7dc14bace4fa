import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

async function startProxy(target, delayMs = 0) {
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
    const server = connect({ ...target, noDelay: true });
    const line = { isBroken: false };
    carry(client, server, line);
    carry(server, client, line);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();

  /** Closes every connection, as both ends can tell. */
  const cut = () => ends.forEach((end) => end.destroy());

  return {
    host: `127.0.0.1:${port}`,
    cut,
    /** Drops every packet from now on, and tells neither end. */
    silence: () => void (isSilent = true),
    /** Cuts every connection, and refuses new ones. */
    close() {
      proxy.close();
      cut();
    },
    restore() {
      isSilent = false;
      if (!proxy.listening) proxy.listen(port, '127.0.0.1');
    },
  };
}

/** A loopback proxy in front of a test's own server, which can delay packets or lose them. */
export async function startFaultyLink(serverUrl, { delayMs = 0 } = {}) {
  const { protocol, port } = new URL(serverUrl);
  const link = await startProxy({ host: '127.0.0.1', port }, delayMs);
  return { ...link, url: `${protocol}//${link.host}` };
}

/** The same in front of a test's own database. */
export async function startDatabaseLink(databaseUrl) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const link = await startProxy(
    host[0] === '/' ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = Object.assign(new URL(databaseUrl), { host: link.host });
  for (const name of ['host', 'port']) url.searchParams.delete(name);
  return { ...link, url: url.href };
}
