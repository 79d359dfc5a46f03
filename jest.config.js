const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const mocks = readdirSync(join(__dirname, 'test/phone/mocks')).map((file) => `<rootDir>/test/phone/mocks/${file}`);

// Packages published only as ES modules or as React Native source.
const NEEDS_BABEL = [
  ...['react-native', '@react-native', '@react-navigation', 'standard-navigation', 'expo', '@expo', '@shopify'],
  ...['gifted-charts-core', 'd3-', 'internmap', 'react-error-boundary'],
];

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  const script = [babel, { ...options, plugins: [join(__dirname, 'test/phone/importAsRequire.js')] }];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/phone/*.test.{ts,tsx}'],
    // Time passes only while a test waits or presses, so no timer redraws the app behind the test's back.
    // React and the gesture handler finish a render with the functions that stay real.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] },
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts', ...mocks],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android)/'],
    transform: { ...preset.transform, '\\.[jt]sx?$': script, '\\.mjs$': script },
    transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')})`, ...preset.transformIgnorePatterns.slice(1)],
  };
}

// A run's first tests wait for Babel to compile the screens that they open.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000, watchman: false };
