import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Layout } from '../../model/layout';
import { useAppDispatch } from '../../state/hooks';
import { changeSettings } from '../../state/settingsSlice';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/theme';
import { LayoutGrid } from '../common/layout-grid/LayoutGrid';

import { CustomSectionHeader } from './CustomSectionHeader';
import { LayoutSheet } from './LayoutSheet';
import { useNewLayoutIds } from './useNewLayoutIds';

export function LayoutsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { newLayoutIds, clearNewLayoutIds } = useNewLayoutIds();
  const [sheetLayout, setSheetLayout] = useState<Layout | null>(null);

  const playLayout = useCallback(
    ({ id }: Layout) => {
      dispatch(changeSettings({ currentLayoutId: id }));
      navigation.navigate('Controller');
    },
    [dispatch, navigation],
  );

  const openSheet = useCallback(
    (layout: Layout) => {
      // A deletion moves the rows, and the grid would scroll back to the new layout.
      clearNewLayoutIds();
      setSheetLayout(layout);
    },
    [clearNewLayoutIds],
  );

  function createLayout(): void {
    navigation.navigate('Editor');
  }

  return (
    <Screen
      title="Layouts"
      headerAction={
        <Button
          label="New layout"
          icon={Plus}
          tone="primary"
          isCompact
          onPress={createLayout}
          style={styles.newButton}
        />
      }
    >
      <LayoutGrid
        onSelect={playLayout}
        onOpenOptions={openSheet}
        newLayoutIds={newLayoutIds}
        customHeader={<CustomSectionHeader onCreate={createLayout} />}
      />
      {sheetLayout && (
        <LayoutSheet layout={sheetLayout} onPlay={playLayout} onClose={() => setSheetLayout(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the title at 320 dp with large text.
  newButton: { gap: spacing.xs, paddingLeft: spacing.md },
});
