import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LayoutElement } from '../model/layout';

export type TabRoutes = {
  Play: undefined;
  Layouts: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DeviceScan: undefined;
  LayoutPicker: undefined;
  /** Plays the current layout, or the editor's unsaved `draftElements`. */
  Controller: { draftElements: LayoutElement[] } | undefined;
  Remote: undefined;
  Licenses: undefined;
  /** Edits the custom layout `layoutId`, or a new layout. */
  Editor: { layoutId: string } | undefined;
};

export type StackScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
