import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../ui/Icon';
import { Text } from '../ui/Text';
import { colors, radii, spacing } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

import type { TabRoutes } from './routes';

const ICONS_BY_TAB: Record<keyof TabRoutes, IconComponent> = {
  Play: Gamepad2,
  Layouts: LayoutGrid,
  Settings: SlidersHorizontal,
};

/** A Material 3 navigation bar whose height follows the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                icon={ICONS_BY_TAB[name as keyof TabRoutes]}
                color={isSelected ? 'accent' : 'secondaryText'}
              />
            </View>
            <Text variant="small" color={isSelected ? 'text' : 'secondaryText'}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.tabBar },
  tab: { flex: 1, maxWidth: 200, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.accentSurface },
});
