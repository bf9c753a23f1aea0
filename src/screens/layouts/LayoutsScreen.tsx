import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';

import type { Layout } from '../../model/layout';
import { useAppDispatch } from '../../state/hooks';
import { changeSettings } from '../../state/settingsSlice';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { LayoutGrid } from '../layout-picker/LayoutGrid';

import { CustomSectionHeader } from './CustomSectionHeader';
import { LayoutSheet } from './LayoutSheet';
import { useNewLayoutIds } from './useNewLayoutIds';

export function LayoutsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { newLayoutIds, clearNewLayoutIds } = useNewLayoutIds();
  const [sheetLayout, setSheetLayout] = useState<Layout | null>(null);

  const playLayout = useCallback(
    ({ id }: Layout) => {
      clearNewLayoutIds();
      dispatch(changeSettings({ currentLayoutId: id }));
      navigation.navigate('Controller');
    },
    [clearNewLayoutIds, dispatch, navigation],
  );

  const openSheet = useCallback(
    (layout: Layout) => {
      clearNewLayoutIds();
      setSheetLayout(layout);
    },
    [clearNewLayoutIds],
  );

  function createLayout(): void {
    clearNewLayoutIds();
    navigation.navigate('Editor');
  }

  return (
    <Screen
      title="Layouts"
      headerAction={<Button label="New layout" icon={Plus} tone="primary" isCompact onPress={createLayout} />}
    >
      <LayoutGrid
        onSelect={playLayout}
        onOpenOptions={openSheet}
        // A hidden list cannot scroll, so a layout saved in the editor is revealed on return.
        newLayoutIds={isFocused ? newLayoutIds : undefined}
        customHeader={<CustomSectionHeader onCreate={createLayout} />}
      />
      {sheetLayout && (
        <LayoutSheet layout={sheetLayout} onPlay={playLayout} onClose={() => setSheetLayout(null)} />
      )}
    </Screen>
  );
}
