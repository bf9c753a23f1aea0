import { Canvas, createPicture, Group, Picture } from '@shopify/react-native-skia';
import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ElementType } from '../model/bindings';
import type { PlacedControl } from '../model/geometry';
import { getCenter, type Size } from '../model/shapes';

import { useControlFonts, type ControlFonts } from './ControlFonts';
import { createArtworkContext, drawBackdrop, drawStaticControl } from './drawControl';
import { ButtonFeedback } from './feedback/ButtonFeedback';
import { DpadFeedback } from './feedback/DpadFeedback';
import type { FeedbackProps, FeedbackValue } from './feedback/FeedbackValue';
import { StickFeedback } from './feedback/StickFeedback';
import { TiltFeedback } from './feedback/TiltFeedback';
import { TouchpadFeedback } from './feedback/TouchpadFeedback';
import { TriggerFeedback } from './feedback/TriggerFeedback';

const FEEDBACK_BY_TYPE: Record<ElementType, ComponentType<FeedbackProps>> = {
  button: ButtonFeedback,
  stick: StickFeedback,
  dpad: DpadFeedback,
  touchpad: TouchpadFeedback,
  trigger: TriggerFeedback,
  tilt: TiltFeedback,
};

export type AnimatedControl = PlacedControl & { feedback: FeedbackValue };

type FeedbackLayerProps = { control: AnimatedControl; fonts: ControlFonts };

function FeedbackLayer({ control: { element, shape, feedback }, fonts }: FeedbackLayerProps): ReactElement {
  const { width, height, cornerRadius } = shape;
  // A new context rasterizes the sprites again. A control that only moves, as when the system bars hide, keeps them.
  const context = useMemo(
    () => createArtworkContext({ element, shape: { x: 0, y: 0, width, height, cornerRadius } }, fonts),
    [element, width, height, cornerRadius, fonts],
  );
  const Feedback = FEEDBACK_BY_TYPE[element.type];
  const center = getCenter(shape);
  return (
    <Group transform={[{ translateX: center.x }, { translateY: center.y }]}>
      <Feedback context={context} feedback={feedback} />
    </Group>
  );
}

type ControlCanvasesProps = Size & { controls: readonly AnimatedControl[] };

/** Two stacked canvases: the lower is drawn once, and the upper whenever a feedback value changes. */
export const ControlCanvases = memo(function ControlCanvases({
  controls,
  width,
  height,
}: ControlCanvasesProps): ReactElement | null {
  const fonts = useControlFonts();
  if (!fonts) return null;

  const staticPicture = createPicture((canvas) => {
    drawBackdrop(canvas, { width, height });
    for (const control of controls) drawStaticControl(canvas, control, fonts);
  });

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={staticPicture} />
      </Canvas>
      <Canvas style={StyleSheet.absoluteFill}>
        {controls.map((control) => (
          <FeedbackLayer key={control.element.id} control={control} fonts={fonts} />
        ))}
      </Canvas>
    </View>
  );
});
