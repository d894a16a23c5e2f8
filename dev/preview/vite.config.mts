import { readFileSync } from 'node:fs';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { API_PATH } from './apiPath.mts';
import type { PanelConfig } from './config.ts';

// Libraries ship their browser builds as `.web.*` files. The app has none.
const sourceExtensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...sourceExtensions.map(extension => `.web${extension}`),
  ...sourceExtensions,
];

function readPanelConfig(path: string | undefined): PanelConfig {
  return path
    ? JSON.parse(readFileSync(path, 'utf8'))
    : { apiKey: null, sites: [], logins: [] };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../node_modules/.cache/vite',
  clearScreen: false,
  plugins: [react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    PANEL_CONFIG: JSON.stringify(
      readPanelConfig(process.env.PREVIEW_PANEL_FILE),
    ),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    // The API allows no cross-origin access, so it is served from the preview's origin.
    proxy: {
      [`${API_PATH}/`]: {
        target: process.env.PREVIEW_API_URL ?? 'http://127.0.0.1:8000',
        rewrite: path => path.slice(API_PATH.length),
        ws: true,
      },
    },
  },
  build: { reportCompressedSize: false, chunkSizeWarningLimit: 5000 },
}));
