import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {DEV_HOST, PORTS} from '../ports';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
  server: {host: DEV_HOST, port: PORTS.preview, strictPort: true},
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
  },
});
