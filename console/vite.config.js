import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const SERVER = process.env.API_URL ?? 'http://127.0.0.1:8080';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The server swaps this text for a fresh nonce on every request.
  html: { cspNonce: '__CSP_NONCE__' },
  // Nothing is inlined as a data: address, which the content security policy would refuse.
  build: {
    outDir: '../dist/console',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    // Half of the script is time-zone data, which compresses to very little.
    chunkSizeWarningLimit: 2000,
  },
  server: { host: '127.0.0.1', proxy: { '^/(?!console)': { target: SERVER, ws: true } } },
});
