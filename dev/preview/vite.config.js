// Compiles the phone's screens for a browser. React Native for Web is the only thing swapped in.

import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

// The drawing libraries keep their browser code in .web.js files, and some JSX in plain .js.
const extensions = ['.web.js', '.js', '.jsx', '.mjs', '.json']
const moduleTypes = { '.js': 'jsx' }

// The zoom library's gestures, and the pager's own, need Babel to turn them into worklets.
const worklets = {
  name: 'worklets',
  transform: {
    filter: { id: /(react-native-zoom-toolkit\/.*|viewer\/use-page-drag)\.js$/ },
    async handler (source, filename) {
      const options = { filename, configFile: false, plugins: ['react-native-worklets/plugin'] }

      return (await transformAsync(source, options)).code
    }
  }
}

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react(), worklets],
  logLevel: 'warn',
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [worklets] } },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes, input: ['index.html', 'phone.html'] }
  }
})
