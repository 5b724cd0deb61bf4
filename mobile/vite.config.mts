import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig, loadEnv, type Plugin } from 'vite';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '..');
const APP_FILES = /\/mobile\/src\/.*\.tsx?$/;
const SWIPEABLE_FILES = /\/ReanimatedSwipeable\/.*\.js$/;

// Libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// react-native-element-dropdown imports types as values.
const SHARED_ROLLDOWN_OPTIONS = { shimMissingExports: true };

/** Reanimated reads a worklet's dependencies from data that this Babel plugin attaches. */
function compileWorklets(filePatterns: RegExp[]): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: { id: filePatterns, code: 'react-native-reanimated' },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const { API_PORT: apiPort = '8000' } = loadEnv(mode, REPOSITORY_DIRECTORY, 'API_PORT');

  return {
    root: path.join(import.meta.dirname, 'dev'),
    clearScreen: false,
    plugins: [react(), compileWorklets([APP_FILES, SWIPEABLE_FILES])],
    define: {
      __DEV__: JSON.stringify(mode === 'development'),
      global: 'globalThis',
      'import.meta.env.API_URL': JSON.stringify(`http://127.0.0.1:${apiPort}`),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        ...SHARED_ROLLDOWN_OPTIONS,
        resolve: { extensions: EXTENSIONS },
        plugins: [compileWorklets([SWIPEABLE_FILES])],
      },
    },
    build: {
      outDir: path.join(import.meta.dirname, 'build/preview'),
      emptyOutDir: true,
      // Keeps function names in the stack traces of failed tests.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: SHARED_ROLLDOWN_OPTIONS,
    },
    server: { host: '127.0.0.1' },
  };
});
