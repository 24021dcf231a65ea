const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@noble',
  '@scure',
  '@exodus',
  'uuid',
  'jose',
  'standard-navigation',
  'node-diff3',
];
/** Standard JavaScript or TypeScript, with no Flow, JSX or worklets, which need Babel. */
const PLAIN = [
  '/node_modules/(@sentry(?!/react-native/)|@react-navigation|@noble|@scure|@exodus|uuid|jose|node-diff3).*\\.m?js$',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/core/src/.*\\.ts$',
].join('|');
const SOURCE = '\\.[jt]sx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babel = {
    ...preset.transform[SOURCE][1],
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/phone/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['<rootDir>/test/phone/nativeModules.ts'],
    transform: {
      [PLAIN]: require.resolve('../scripts/jestEsbuild.cjs'),
      ...preset.transform,
      [SOURCE]: ['babel-jest', babel],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  };
}

process.env.TZ = 'Europe/London';

module.exports = {
  projects: [project('ios'), project('android')],
  // One test transforms every screen, on cores that it shares with the build.
  testTimeout: 300_000,
  maxWorkers: '100%',
  // Sentry's SDK starts an interval on import and never clears it.
  forceExit: true,
};
