import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LayoutThumbnail } from '../../controls/LayoutThumbnail';
import type { Layout } from '../../model/layout';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../state/hooks';
import { duplicateLayout } from '../../state/layoutsSlice';
import { exportLayouts } from '../../state/layoutTransfer';
import { Button } from '../../ui/Button';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

type LayoutOptionsProps = {
  layout: Layout;
  onPlay: (layout: Layout) => void;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
};

type OptionRowProps = { icon: IconComponent; label: string; color?: ColorName; onPress: () => void };

function OptionRow({ icon, label, color, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.option}>
      <Icon icon={icon} color={color ?? 'secondaryText'} />
      <Text variant="heading" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LayoutOptions({
  layout,
  onPlay,
  onRename,
  onDelete,
  onClose,
}: LayoutOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useServices();

  function handlePlay(): void {
    onClose();
    onPlay(layout);
  }

  function handleEdit(): void {
    onClose();
    navigation.navigate('Editor', { layoutId: layout.id });
  }

  function handleDuplicate(): void {
    onClose();
    const copy = dispatch(duplicateLayout(layout));
    if (copy) showToast(`Saved as “${copy.name}”`);
  }

  function handleExport(): void {
    onClose();
    void dispatch(exportLayouts([layout], layout.name));
  }

  const isPreset = layout.kind === 'preset';
  return (
    <>
      <View style={styles.thumbnail}>
        <LayoutThumbnail elements={layout.elements} />
      </View>
      {isPreset && (
        <Text color="secondaryText">Presets stay as they are. Duplicate this one to make it your own.</Text>
      )}
      <View style={styles.mainActions}>
        {isPreset ? (
          <Button label="Duplicate" icon={Copy} onPress={handleDuplicate} style={styles.mainAction} />
        ) : (
          <Button label="Edit" icon={Pencil} onPress={handleEdit} style={styles.mainAction} />
        )}
        <Button label="Play" icon={Play} tone="primary" onPress={handlePlay} style={styles.mainAction} />
      </View>
      {!isPreset && (
        <View>
          <OptionRow icon={TextCursorInput} label="Rename" onPress={onRename} />
          <OptionRow icon={Copy} label="Duplicate" onPress={handleDuplicate} />
          <OptionRow icon={Share2} label="Export" onPress={handleExport} />
          <OptionRow icon={Trash} label="Delete" color="danger" onPress={onDelete} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: radii.tile },
  mainActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainAction: { flexGrow: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
});
