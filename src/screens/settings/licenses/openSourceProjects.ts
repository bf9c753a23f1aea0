import type licenseTexts from './licenseTexts.json';

/** An SPDX identifier. */
export type LicenseId = keyof typeof licenseTexts;

export type OpenSourceProject = {
  name: string;
  copyrightHolder: string;
  licenseId: LicenseId;
  /** The dependencies in package.json that it is published as. Empty for a project that ships inside another. */
  packageNames: string[];
};

function defineProject(
  name: string,
  copyrightHolder: string,
  licenseId: LicenseId,
  packageNames: string[],
): OpenSourceProject {
  return { name, copyrightHolder, licenseId, packageNames };
}

export const OPEN_SOURCE_PROJECTS: readonly OpenSourceProject[] = [
  defineProject('Manrope', '2018 The Manrope Project Authors', 'OFL-1.1', ['@expo-google-fonts/manrope']),
  defineProject('Lucide', '2026 Lucide Icons and Contributors', 'ISC', ['lucide-react-native']),
  defineProject('Skia', '2011 Google Inc.', 'BSD-3-Clause', []),
  defineProject('MMKV', '2018 THL A29 Limited, a Tencent company', 'BSD-3-Clause', []),
  defineProject('Formik', 'Jared Palmer', 'Apache-2.0', ['formik']),
  defineProject('Burnt', '2015-present 650 Industries, Inc.', 'MIT', ['burnt']),
  defineProject('Expo', '2015-present 650 Industries, Inc.', 'MIT', [
    'expo',
    'expo-build-properties',
    'expo-crypto',
    'expo-dev-client',
    'expo-document-picker',
    'expo-file-system',
    'expo-font',
    'expo-haptics',
    'expo-keep-awake',
    'expo-sensors',
    'expo-sharing',
    'expo-splash-screen',
    'expo-system-ui',
  ]),
  defineProject('Expo Google Fonts', '2020 Expo', 'MIT', ['@expo-google-fonts/manrope']),
  defineProject('Feather', '2013-present Cole Bemis', 'MIT', []),
  defineProject('Nitro Modules', '2024 Marc Rousavy', 'MIT', ['react-native-nitro-modules']),
  defineProject('React and React Native', 'Meta Platforms, Inc. and affiliates', 'MIT', [
    'react',
    'react-native',
  ]),
  defineProject('React Error Boundary', '2020 Brian Vaughn', 'MIT', ['react-error-boundary']),
  defineProject('React Native Gesture Handler', '2016 Software Mansion', 'MIT', [
    'react-native-gesture-handler',
  ]),
  defineProject('React Native MMKV', 'Marc Rousavy', 'MIT', ['react-native-mmkv']),
  defineProject('React Native Reanimated and Worklets', '2016 Software Mansion', 'MIT', [
    'react-native-reanimated',
    'react-native-worklets',
  ]),
  defineProject('React Native Safe Area Context', '2019 Th3rd Wave', 'MIT', [
    'react-native-safe-area-context',
  ]),
  defineProject('React Native Screens', '2018 Software Mansion', 'MIT', ['react-native-screens']),
  defineProject('React Native Skia', '2021-2026 Shopify Inc., 2026-present William Candillon', 'MIT', [
    '@shopify/react-native-skia',
  ]),
  defineProject('React Native Slider', 'React Native Community', 'MIT', ['@react-native-community/slider']),
  defineProject('React Native SVG', '2015-2016 Horcrux', 'MIT', ['react-native-svg']),
  defineProject('React Navigation', '2017 React Navigation Contributors', 'MIT', [
    '@react-navigation/bottom-tabs',
    '@react-navigation/native',
    '@react-navigation/native-stack',
  ]),
  defineProject('React Redux', '2015-present Dan Abramov', 'MIT', ['react-redux']),
  defineProject('Redux Toolkit', '2018 Mark Erikson', 'MIT', ['@reduxjs/toolkit']),
  defineProject('Redux Undo', '2015-2022 Daniel Bugl', 'MIT', ['redux-undo']),
  defineProject('Zod', '2025 Colin McDonnell', 'MIT', ['zod']),
];
