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

export function CurrentLayoutCard(): ReactElement {
  const navigation = useNavigation();
  const { name, elements } = useAppSelector(selectCurrentLayout);

  return (
    <Touchable
      aria-label={`Layout: ${name}`}
      onPress={() => navigation.navigate('LayoutPicker')}
      style={styles.card}
    >
      <LayoutThumbnail elements={elements} />
      <View style={styles.caption}>
        <View style={styles.text}>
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
  card: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  caption: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingBottom: spacing.xs },
  text: { flex: 1 },
});
