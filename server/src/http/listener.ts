import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import type { MessageClasses } from './messageClasses.js';

// Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpListener {
  url: string;
  /** Stops accepting connections, and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

/** `port` 0 selects a free port. */
export async function startHttpListener(
  handleRequest: RequestListener,
  host: string,
  port: number,
  messageClasses: MessageClasses = {}
): Promise<HttpListener> {
  const server = createServer(
    { ...messageClasses, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    handleRequest
  );
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function closeIdleSockets(): void {
    server.closeIdleConnections();
    // Node does not count a connection as idle before its first request.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy();
      }
    }
  }

  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      // A keep-alive connection that is busy now stays open after its response.
      const timer = setInterval(closeIdleSockets, IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
