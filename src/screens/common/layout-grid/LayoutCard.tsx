import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayoutThumbnail } from '../../../controls/LayoutThumbnail';
import type { Layout, PresetKey } from '../../../model/layout';
import { formatCount } from '../../../ui/formatCount';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { colors, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const BORDER_WIDTH = 2;

const PRESET_DESCRIPTIONS: Record<PresetKey, string> = {
  classic: 'Full gamepad',
  racing: 'Tilt to steer',
  arcade: 'Six buttons',
  touchpad: 'Tap, scroll',
  mouse: 'Point, click',
};

type LayoutCardProps = {
  layout: Layout;
  width: number;
  isCurrent: boolean;
  isNew: boolean;
  onSelect: (layout: Layout) => void;
  onOpenOptions?: (layout: Layout) => void;
};

function describeLayout({ presetKey, elements }: Layout): string {
  return presetKey ? PRESET_DESCRIPTIONS[presetKey] : formatCount(elements.length, 'control');
}

/** Cards of equal width have equal height, which the grid's `getItemLayout` relies on. */
export const LayoutCard = memo(function LayoutCard({
  layout,
  width,
  isCurrent,
  isNew,
  onSelect,
  onOpenOptions,
}: LayoutCardProps): ReactElement {
  const status = isCurrent ? 'Current' : isNew ? 'New' : null;
  const caption = status ?? describeLayout(layout);

  return (
    <View style={{ width }}>
      <Touchable
        aria-label={`${layout.name}, ${caption}`}
        onPress={() => onSelect(layout)}
        style={[styles.card, isNew && styles.newCard, isCurrent && styles.currentCard]}
      >
        <View style={styles.thumbnail}>
          <LayoutThumbnail elements={layout.elements} />
        </View>
        <View style={[styles.text, onOpenOptions && styles.textBesideOptions]}>
          {/* Copies of a long name differ only at its end. */}
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {layout.name}
          </Text>
          <Text variant="caption" color={status ? 'accent' : 'secondaryText'} numberOfLines={1}>
            {caption}
          </Text>
        </View>
      </Touchable>
      {onOpenOptions && (
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${layout.name}`}
          color="secondaryText"
          onPress={() => onOpenOptions(layout)}
          style={styles.optionsButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: spacing.xs,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  currentCard: { borderColor: colors.accent },
  newCard: { borderColor: colors.accentSurface, backgroundColor: colors.accentSurface },
  thumbnail: { overflow: 'hidden', borderRadius: radii.card - spacing.xs - BORDER_WIDTH },
  text: { padding: spacing.sm, paddingBottom: spacing.xs },
  textBesideOptions: { paddingRight: spacing.xxl },
  optionsButton: { position: 'absolute', right: 0, bottom: spacing.xs },
});
