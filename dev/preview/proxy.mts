import type { ProxyOptions } from 'vite';

/** The preview reaches the API and the sandbox on its own origin, so the server needs no CORS. */
export function createProxyOptions(
  apiUrl: string,
  sandboxUrl: string
): Record<string, ProxyOptions> {
  return {
    '/api/': { target: apiUrl, rewrite: (path) => path.replace(/^\/api/, '') },
    '/sandbox/': { target: sandboxUrl },
  };
}
