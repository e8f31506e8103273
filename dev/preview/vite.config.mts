import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// Libraries ship their browser code in `.web.*` files, and some ship JSX in `.js` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [react()],
  envPrefix: 'OUTGATE_SERVER_URL',
  define: {
    __DEV__: mode === 'development',
    global: 'globalThis',
    'process.env': {},
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {moduleTypes: MODULE_TYPES, resolve: {extensions: EXTENSIONS}},
  },
  build: {rolldownOptions: {moduleTypes: MODULE_TYPES}},
}));
