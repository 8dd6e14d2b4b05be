import path from 'node:path';

import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, normalizePath, type Plugin } from 'vite';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const SOURCE_DIRECTORY = normalizePath(path.join(PROJECT_ROOT, 'src'));

/** The libraries ship `.web.*` files of their own. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const JSX = { runtime: 'automatic', importSource: 'nativewind' } as const;
/** Some React Native libraries have JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Runs the Babel plugins that Metro runs on `src/`: React Compiler and Reanimated's worklets. */
const babelPlugin: Plugin = {
  name: 'babel',
  enforce: 'pre',
  async transform(code, filename) {
    if (!filename.startsWith(SOURCE_DIRECTORY) || !/\.tsx?$/.test(filename)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: path.join(PROJECT_ROOT, 'assets'),
  cacheDir: path.join(PROJECT_ROOT, 'node_modules/.vite'),
  // Without the fallback to index.html, a missing clip is a 404.
  appType: 'mpa',
  plugins: [babelPlugin],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  oxc: { jsx: JSX },
  css: { postcss: { plugins: [tailwindcss(path.join(PROJECT_ROOT, 'tailwind.config.js'))] } },
  optimizeDeps: {
    // React Compiler adds this import after the dependency scan has read the source.
    include: ['react/compiler-runtime'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      transform: { jsx: JSX },
    },
  },
  build: {
    outDir: path.join(PROJECT_ROOT, 'build/preview'),
    emptyOutDir: true,
    rolldownOptions: {
      input: ['index.html', 'baseline.html'].map((page) => path.join(import.meta.dirname, page)),
      moduleTypes: MODULE_TYPES,
    },
  },
}));
