import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { createProxyOptions } from './proxy.mts';

const {
  HOST = '127.0.0.1',
  PORT = '3000',
  PREVIEW_PORT = '5173',
  SANDBOX_PORT = '3100',
} = process.env;

/** vite-plugin-rnw would replace an export that react-native-web lacks with undefined. */
const failOnMissingExports: Plugin = {
  name: 'fail-on-missing-exports',
  config: () => ({
    build: { rolldownOptions: { shimMissingExports: false } },
    optimizeDeps: { rolldownOptions: { shimMissingExports: false } },
  }),
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [
    rnw({ babel: { plugins: ['react-native-worklets/plugin'] } }),
    failOnMissingExports,
  ],
  server: {
    host: HOST,
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: createProxyOptions(
      `http://${HOST}:${PORT}`,
      `http://${HOST}:${SANDBOX_PORT}`
    ),
  },
});
