import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import type { ControlFonts } from '../../../controls/ControlFonts';
import { useTouchForwarding } from '../../../controls/useTouchForwarding';
import { MAX_ELEMENT_COUNT, type LayoutElement } from '../../../model/layout';
import { usePlayHaptic } from '../../../runtime/usePlayHaptic';
import {
  elementAdded,
  elementSelected,
  frameChanged,
  selectUnselectedElements,
} from '../../../state/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { getRectStyle } from '../../../ui/getRectStyle';
import { colors } from '../../../ui/theme';
import type { ElementActions } from '../useElementActions';
import type { ElementErrors } from '../validateDraft';

import { ControlTarget } from './ControlTarget';
import { createDragSession } from './createDragSession';
import { drawActiveLayer, drawStaticLayer } from './drawStage';
import { EmptyCanvas } from './EmptyCanvas';
import { Palette } from './Palette';
import { ReservedCorners } from './ReservedCorners';
import type { StageGeometry } from './stageGeometry';

export type StageProps = {
  elements: readonly LayoutElement[];
  selectedElement: LayoutElement | undefined;
  errorsByElementId: ReadonlyMap<string, ElementErrors>;
  elementCountError: string | undefined;
  elementActions: ElementActions;
};

/**
 * The static layer and the active control have a Skia canvas each. A move only replaces the picture of the
 * second, through a shared value, so React does not render and the other controls are not redrawn.
 */
export function StageContent({
  geometry,
  fonts,
  elements,
  selectedElement,
  errorsByElementId,
  elementCountError,
  elementActions,
}: StageProps & { geometry: StageGeometry; fonts: ControlFonts }): ReactElement {
  const dispatch = useAppDispatch();
  const staticElements = useAppSelector(selectUnselectedElements, shallowEqual);
  const playHaptic = usePlayHaptic();
  const [session] = useState(createDragSession);
  const gesture = useTouchForwarding(session.handleTouches);
  const [emptyPicture] = useState(() => createPicture(() => {}));
  const activePicture = useSharedValue(emptyPicture);

  const drawContext = useMemo(
    () => ({ geometry, fonts, invalidElementIds: new Set(errorsByElementId.keys()) }),
    [geometry, fonts, errorsByElementId],
  );

  const staticLayer = useMemo(() => {
    const picture = createPicture((canvas) => drawStaticLayer(canvas, staticElements, drawContext));
    return <Picture picture={picture} />;
  }, [staticElements, drawContext]);

  const activeLayer = useMemo(() => <Picture picture={activePicture} />, [activePicture]);

  useLayoutEffect(() => {
    session.setContext({
      geometry,
      elements,
      selectedElement,
      prepareElement: elementActions.prepareElement,
      playHaptic,
      showActiveControl(control) {
        activePicture.set(
          control ? createPicture((canvas) => drawActiveLayer(canvas, control, drawContext)) : emptyPicture,
        );
      },
      onSelect(elementId) {
        Keyboard.dismiss();
        dispatch(elementSelected(elementId));
      },
      onAdd: (element) => dispatch(elementAdded(element)),
      onFrameChange: (element) => dispatch(frameChanged(element)),
    });
  });

  return (
    <GestureDetector gesture={gesture}>
      {/* Without a background, Android would pass touches on empty areas through to the views behind. */}
      <View collapsable={false} style={styles.surface}>
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Canvas style={styles.layer}>{staticLayer}</Canvas>
        </View>
        <View testID="editor-canvas" style={getRectStyle(geometry.canvas)}>
          {elements.length === 0 && <EmptyCanvas error={elementCountError} />}
        </View>
        <ReservedCorners elements={elements} geometry={geometry} />
        {elements.map((element) => (
          <ControlTarget
            key={element.id}
            element={element}
            elements={elements}
            geometry={geometry}
            isSelected={element === selectedElement}
            errors={errorsByElementId.get(element.id)}
          />
        ))}
        <Palette
          rect={geometry.palette}
          isFull={elements.length >= MAX_ELEMENT_COUNT}
          onAdd={elementActions.addElementOfType}
        />
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Canvas style={styles.layer}>{activeLayer}</Canvas>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: colors.background },
  layer: { flex: 1 },
});
