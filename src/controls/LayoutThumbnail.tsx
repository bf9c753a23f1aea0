import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import { REFERENCE_CANVAS } from '../model/geometry';
import type { LayoutElement } from '../model/layout';
import { colors, radii } from '../ui/theme';

import { useControlFonts } from './ControlFonts';
import { getCachedThumbnail, renderThumbnail } from './thumbnailCache';

/** Keeps thin outlines legible on low-density screens. */
const MIN_PIXELS_PER_DP = 2;
/** An image that has waited this long for an idle thread is rendered anyway. */
const MAX_RENDER_DELAY_MS = 300;

/** A layout at 20:9, as an image: a live canvas in every list item would cost a native surface each. */
export function LayoutThumbnail({ elements }: { elements: readonly LayoutElement[] }): ReactElement {
  const fonts = useControlFonts();
  const isFocused = useIsFocused();
  const [width, setWidth] = useState(0);
  const [uri, setUri] = useState(() => getCachedThumbnail(elements));

  useEffect(() => {
    // Rendering uses the JS thread, which belongs to the input path while a Controller covers this screen.
    if (!fonts || width === 0 || !isFocused) return;
    const pixelWidth = Math.round(width * Math.max(PixelRatio.get(), MIN_PIXELS_PER_DP));
    const callbackId = requestIdleCallback(() => setUri(renderThumbnail(elements, pixelWidth, fonts)), {
      timeout: MAX_RENDER_DELAY_MS,
    });
    return () => cancelIdleCallback(callbackId);
  }, [elements, fonts, width, isFocused]);

  return (
    <View aria-hidden style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {uri !== undefined && <Image source={{ uri }} fadeDuration={0} style={styles.image} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: REFERENCE_CANVAS.width / REFERENCE_CANVAS.height,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.thumbnail,
  },
  image: { width: '100%', height: '100%' },
});
