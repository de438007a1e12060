import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';

import { defineConfig } from 'vite';

import { CA_FILE, CERTIFICATE_FILE } from '../stack/paths.mjs';

const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' };
const certificateWithKey = readFileSync(CERTIFICATE_FILE);

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    https: { cert: certificateWithKey, key: certificateWithKey },
    proxy: {
      '/api/': {
        target: process.env.TALLYBIN_SERVER_URL,
        agent: new Agent({ ca: readFileSync(CA_FILE) }),
        changeOrigin: true,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
});
