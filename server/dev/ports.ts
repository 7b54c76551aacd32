import { startHttpListener } from '../src/http/listener.js';

export async function findFreePort(): Promise<string> {
  const listener = await startHttpListener(() => undefined, '127.0.0.1', 0);
  await listener.close();
  return new URL(listener.url).port;
}
