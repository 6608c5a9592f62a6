const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

const FLOW_OR_NATIVE_SPEC = /@flow|codegenNative/;
const WORKLETS_OR_MOCKS = /react-native-reanimated|jest\.mock/;
const ASKS_PLATFORM = /Platform|EXPO_OS/;

const isLibrary = (path) => path.includes('node_modules');
const needsBabel = (source, path) => (isLibrary(path) ? FLOW_OR_NATIVE_SPEC : WORKLETS_OR_MOCKS).test(source);

const version = createHash('sha1').update(readFileSync(__filename)).update(esbuild.version).digest('hex');

const withEsbuild = (source, path, platform) =>
  esbuild.transformSync(source, {
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    sourcefile: path,
    sourcemap: !isLibrary(path),
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false, alwaysStrict: true } },
  });

/** Jest keeps a cache for each platform, but a file that never asks which one it is on compiles alike for both. */
const compiled = new Map();

/** Babel takes minutes over the whole app and its libraries, so it gets only the files that esbuild cannot do. */
exports.createTransformer = (babelOptions) => {
  const babel = babelJest.createTransformer(babelOptions);
  const { platform } = babelOptions.caller;
  return {
    getCacheKey: (...file) => babel.getCacheKey(...file) + version,
    process(source, path, options) {
      const key = [ASKS_PLATFORM.test(source) && platform, path, source].join();
      if (!compiled.has(key)) {
        compiled.set(
          key,
          needsBabel(source, path)
            ? babel.process(source, path, options)
            : withEsbuild(source, path, platform),
        );
      }
      return compiled.get(key);
    },
  };
};
