const preset = require('jest-expo/android/jest-preset');

const ES_MODULE_PACKAGES = ['immer', 'react-redux', '@reduxjs/toolkit'];

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/modules', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts', '**/*.test.tsx'],
  testPathIgnorePatterns: ['<rootDir>/test/kernel/', '<rootDir>/test/android/'],
  transformIgnorePatterns: [
    preset.transformIgnorePatterns[0].replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ...preset.transformIgnorePatterns.slice(1),
  ],
};
