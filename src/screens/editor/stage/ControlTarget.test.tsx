import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { closeToRect } from '../../../../test/fixtures/closeToRect';
import { createStoreFixture } from '../../../../test/fixtures/createStoreFixture';
import { createElementAt } from '../../../../test/fixtures/elements';
import { convertFrameToRect } from '../../../model/geometry';
import { openDraft, selectSelectedElement } from '../../../state/editorSlice';

import { ControlTarget } from './ControlTarget';
import { getStageGeometry } from './stageGeometry';

const button = createElementAt({ x: 100, y: 60, width: 80, height: 80 }, { label: 'Fire', mode: 'turbo' });

test.each([
  ['activate', { x: 100, y: 60, width: 80, height: 80 }],
  ['moveLeft', { x: 80, y: 60, width: 80, height: 80 }],
  ['moveRight', { x: 120, y: 60, width: 80, height: 80 }],
  ['moveUp', { x: 100, y: 40, width: 80, height: 80 }],
  ['moveDown', { x: 100, y: 80, width: 80, height: 80 }],
  ['enlarge', { x: 94, y: 54, width: 92, height: 92 }],
  ['shrink', { x: 105.217, y: 65.217, width: 69.565, height: 69.565 }],
])('the accessibility action %s leaves the control selected at %j', async (actionName, expectedRect) => {
  const { store } = createStoreFixture();
  store.dispatch(openDraft({ name: 'Fighter', elements: [button] }));
  const geometry = getStageGeometry({ width: 584, height: 308 });
  await render(
    <Provider store={store}>
      <ControlTarget
        element={button}
        elements={[button]}
        geometry={geometry}
        isSelected={false}
        errors={undefined}
      />
    </Provider>,
  );

  await fireEvent(screen.getByLabelText('Button Fire, sends A, Turbo'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(convertFrameToRect(selectSelectedElement(store.getState())!)).toEqual(closeToRect(expectedRect));
});
