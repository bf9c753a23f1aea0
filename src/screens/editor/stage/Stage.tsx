import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useControlFonts } from '../../../controls/ControlFonts';
import type { Size } from '../../../model/shapes';

import { StageContent, type StageProps } from './StageContent';
import { getStageGeometry } from './stageGeometry';

/** The canvas and the palette. They share one gesture, so that a drag can cross from one to the other. */
export function Stage(props: StageProps): ReactElement {
  const fonts = useControlFonts();
  const [size, setSize] = useState<Size | null>(null);
  const geometry = useMemo(() => size && getStageGeometry(size), [size]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can measure 0 × 0.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.stage} onLayout={handleLayout}>
      {geometry && fonts && <StageContent geometry={geometry} fonts={fonts} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
