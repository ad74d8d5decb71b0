const TRANSFORMED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|nativewind|standard-navigation|p-(queue|retry|timeout)|is-network-error';

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    resolver: '<rootDir>/test/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^expo-sqlite$': '<rootDir>/test/sqlite.js',
      '^react-native-draggable-flatlist$':
        'react-native-draggable-flatlist/src/index',
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // With a cold cache, a file's first render waits for Babel to compile React Native.
  testTimeout: 180_000,
};
