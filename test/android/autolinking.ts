import { runExpoCommand } from './runExpoCommand';

export type ExpoProject = { name: string; sourceDir: string; modules: { classifier: string }[] };

type ExpoResolution = { modules: { projects: ExpoProject[] }[] };
type ReactNativeResolution = {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};

function runAutolinking<Result>(command: string): Result {
  return JSON.parse(runExpoCommand('autolinking', [command, '--platform', 'android', '--json']));
}

/** The Gradle projects of the autolinked Expo modules. */
export function resolveExpoProjects(): ExpoProject[] {
  return runAutolinking<ExpoResolution>('resolve').modules.flatMap(({ projects }) => projects);
}

/** The Gradle project directories of React Native and of every autolinked library. */
export function resolveLibraryDirectories(): string[] {
  const { reactNativePath, dependencies } = runAutolinking<ReactNativeResolution>('react-native-config');
  return [
    `${reactNativePath}/ReactAndroid`,
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ...resolveExpoProjects().map(({ sourceDir }) => sourceDir),
  ];
}
