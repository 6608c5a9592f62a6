const SCRIPTS = '\\.[jt]sx?$';
/** Packages whose names start like this are published as Flow, TypeScript or ES modules. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'flatqueue',
];

function projectFor(platform) {
  const [, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    moduleNameMapper: { '^~/(.*)$': '<rootDir>/$1', '\\.css$': 'metro-runtime/modules/empty-module' },
    transform: { [SCRIPTS]: ['<rootDir>/../test/phone/transformer.cjs', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/../test/phone/nativeModules.cjs',
      '<rootDir>/../test/phone/likeHermes.cjs',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), maxWorkers: 2, testTimeout: 60_000 };
