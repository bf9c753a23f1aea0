import Archive from 'lucide-react-native/icons/archive';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTransition, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectCustomLayouts, selectUnreadableLayoutCount } from '../../state/layoutsSlice';
import { exportLayouts } from '../../state/layoutTransfer';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/formatCount';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Card } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

import { ImportButton } from './ImportButton';

/** The custom section's title and file actions, followed by its notices. */
export function CustomSectionHeader({ onCreate }: { onCreate: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const layouts = useAppSelector(selectCustomLayouts);
  const unreadableCount = useAppSelector(selectUnreadableLayoutCount);
  const [isExporting, startExport] = useTransition();

  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" color="secondaryText" style={styles.title}>
          Custom
        </Text>
        <View style={styles.actions}>
          <ImportButton style={styles.action} />
          {layouts.length > 0 && (
            <Button
              label="Export all"
              icon={Share2}
              tone="plain"
              isCompact
              // The share sheet rejects a second request while one is open.
              disabled={isExporting}
              onPress={() => startExport(() => dispatch(exportLayouts(layouts, 'TV Gamepad layouts')))}
              style={styles.action}
            />
          )}
        </View>
      </View>
      {unreadableCount > 0 && (
        <Card style={styles.card}>
          <ListRow
            icon={Archive}
            title={`${formatCount(unreadableCount, 'saved layout')} can't be shown`}
            subtitle="Nothing was deleted. Try updating the app, or import from an exported file."
          />
        </Card>
      )}
      {layouts.length === 0 && (
        <Card style={styles.card}>
          <Notice icon={PencilRuler} message="No custom layouts yet — create one.">
            <Button label="Create a layout" isCompact onPress={onCreate} />
          </Notice>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, paddingLeft: spacing.xs },
  actions: { flexDirection: 'row' },
  action: { paddingHorizontal: spacing.sm },
  card: { marginBottom: spacing.md },
});
