import path from 'node:path';
import { defineConfig } from 'vite';
import { DEV_BASE_PATH } from './devPaths.ts';

// `.web.js` selects the navigation libraries' own web renderers. The app has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const root = import.meta.dirname;

export default defineConfig(({ mode }) => ({
  root,
  base: DEV_BASE_PATH,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
  build: {
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'phone/index.html')],
    },
  },
}));
