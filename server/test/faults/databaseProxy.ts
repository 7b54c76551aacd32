import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const PROXY_HOST = '127.0.0.1';
const DEFAULT_MYSQL_PORT = 3306;

type DatabaseFault = 'connectionReset' | 'dropCommitResponse';

export interface DatabaseProxy {
  databaseUrl: string;
  /** One entry for each connection that was closed. */
  appliedFaults: DatabaseFault[];
  resetConnections(): void;
  /** Lets MySQL execute the next COMMIT, and closes that connection in place of the response. */
  dropNextCommitResponse(): void;
  /** Forwards nothing, like a stopped MySQL process, until it is called with false. */
  setFrozen(isFrozen: boolean): void;
  close(): Promise<void>;
}

/** A TCP proxy for the server processes, so that a fault reaches no other client of MySQL. */
export async function startDatabaseProxy(
  databaseUrl: string
): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  const appliedFaults: DatabaseFault[] = [];
  const upstreams = new Set<Socket>();
  let shouldDropCommitResponse = false;
  let isProxyFrozen = false;

  function forwardConnection(client: Socket): void {
    const upstream = connect({
      host: hostname,
      port: Number(port || DEFAULT_MYSQL_PORT),
      noDelay: true,
    });

    function closeSockets(): void {
      clients.delete(client);
      upstreams.delete(upstream);
      client.destroy();
      upstream.destroy();
    }

    clients.add(client);
    upstreams.add(upstream);
    if (isProxyFrozen) {
      upstream.cork();
    }
    for (const socket of [client, upstream]) {
      socket.on('error', closeSockets).on('close', closeSockets);
    }
    client.pipe(upstream).pipe(client);
    client.on('data', (packet) => {
      if (shouldDropCommitResponse && packet.toString().endsWith('COMMIT')) {
        shouldDropCommitResponse = false;
        appliedFaults.push('dropCommitResponse');
        upstream.unpipe(client).once('data', closeSockets).resume();
      }
    });
  }

  const server = createServer({ noDelay: true }, forwardConnection);
  await once(server.listen(0, PROXY_HOST), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${PROXY_HOST}:${(server.address() as AddressInfo).port}`;

  return {
    databaseUrl: proxyUrl.href,
    appliedFaults,
    resetConnections() {
      for (const client of clients) {
        appliedFaults.push('connectionReset');
        client.resetAndDestroy();
      }
    },
    dropNextCommitResponse() {
      shouldDropCommitResponse = true;
    },
    setFrozen(isFrozen) {
      isProxyFrozen = isFrozen;
      upstreams.forEach((upstream) =>
        isFrozen ? upstream.cork() : upstream.uncork()
      );
    },
    async close() {
      clients.forEach((client) => client.destroy());
      await once(server.close(), 'close');
    },
  };
}
