import { useCallback, type ReactElement } from 'react';

import type { Layout } from '../../model/layout';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../state/hooks';
import { changeSettings } from '../../state/settingsSlice';
import { Screen } from '../../ui/Screen';
import { LayoutGrid } from '../common/layout-grid/LayoutGrid';

export function LayoutPickerScreen({ navigation }: StackScreenProps<'LayoutPicker'>): ReactElement {
  const dispatch = useAppDispatch();

  const playLayout = useCallback(
    ({ id }: Layout) => {
      dispatch(changeSettings({ currentLayoutId: id }));
      navigation.replace('Controller');
    },
    [dispatch, navigation],
  );

  return (
    <Screen title="Choose a layout" onBack={() => navigation.goBack()}>
      <LayoutGrid onSelect={playLayout} />
    </Screen>
  );
}
