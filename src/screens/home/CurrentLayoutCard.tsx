import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayoutThumbnail } from '../../controls/LayoutThumbnail';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentLayout } from '../../state/layoutsSlice';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** `isCompact` puts a small thumbnail beside the name instead of a large one above it. */
export function CurrentLayoutCard({ isCompact }: { isCompact: boolean }): ReactElement {
  const navigation = useNavigation();
  const { name, elements } = useAppSelector(selectCurrentLayout);

  return (
    <Touchable
      aria-label={`Layout: ${name}`}
      onPress={() => navigation.navigate('LayoutPicker')}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <View style={isCompact && styles.compactThumbnail}>
        <LayoutThumbnail elements={elements} />
      </View>
      <View style={[styles.caption, isCompact && styles.filling]}>
        <View style={styles.filling}>
          <Text variant="caption" color="secondaryText">
            Layout
          </Text>
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="secondaryText" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  compactCard: { flexDirection: 'row', alignItems: 'center' },
  compactThumbnail: { width: '42%', maxWidth: 136 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  filling: { flex: 1 },
});
