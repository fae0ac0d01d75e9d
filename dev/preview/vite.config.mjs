import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const { PREVIEW_PORT = 5173, API_PORT = 8000 } = process.env;

// The preview lives under /preview/ and forwards every other path to the API. Both then share an
// origin, so the server needs no CORS configuration.
const API_PATH_PATTERN = '^/(?!preview|\\?|$)';

const serverOptions = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: { [API_PATH_PATTERN]: { target: `http://127.0.0.1:${API_PORT}`, ws: true } },
};

export default defineConfig({
  root: import.meta.dirname,
  base: '/preview/',
  // In the default mode, Expo's runtime would try to connect to Metro's development sockets.
  mode: 'preview',
  clearScreen: false,
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  // Vite's default also reads jsnext:main, which gives moment's locales a second copy of moment.
  resolve: { mainFields: ['browser', 'module'] },
  define: {
    'process.env.TAPPA_API_URL': 'window.location.origin',
    'process.env.TAPPA_MAPBOX_TOKEN': 'undefined',
  },
  server: serverOptions,
  preview: serverOptions,
  build: { outDir: '../../dist/preview', emptyOutDir: true },
});
