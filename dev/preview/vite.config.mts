import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// .web.js selects the libraries' own browser files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../../build/vite-cache',
  logLevel: 'error',
  clearScreen: false,
  plugins: [react()],
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'process.env.PORT_OFFSET': JSON.stringify(process.env.PORT_OFFSET ?? '0'),
  },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: `../../build/preview-${process.env.PORT_OFFSET ?? 0}`,
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html', 'benchmark.html'].map(
        page => `${import.meta.dirname}/${page}`,
      ),
    },
  },
}));
