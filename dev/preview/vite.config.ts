import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The `.web` endings are for React Native's libraries; the app has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.tsx?$/, code: /react-native-(reanimated|worklets|gesture-handler)|'worklet'/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react(), worklets],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    // Keeps names in the stack traces of failing tests.
    minify: false,
    cssMinify: false,
    rolldownOptions: {
      moduleTypes,
      input: ['index.html', 'phone.html'].map((page) => path.join(import.meta.dirname, page)),
    },
  },
}));
