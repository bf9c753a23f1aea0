import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '../../../ui/Icon';
import type { StatusTone } from '../../../ui/StatusChip';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

import { StatusGraphic } from './StatusGraphic';

/** With less than `min` free, the graphic is left out, so that the words and actions stay in view. */
const GRAPHIC_SIZE_RANGE_DP = { min: 72, max: 232 };

export type StatusContent = {
  icon: IconComponent;
  tone: StatusTone;
  title: string;
  message?: string;
  isPulsing?: boolean;
};

/** The connection's state in words, below a graphic that takes the height which the words leave free. */
export function StatusPanel({
  title,
  message,
  children,
  ...graphicProps
}: StatusContent & { children?: ReactNode }): ReactElement {
  const [graphicSize, setGraphicSize] = useState(0);

  return (
    <View style={styles.panel}>
      <View
        style={styles.graphicArea}
        onLayout={({ nativeEvent }) => setGraphicSize(Math.floor(nativeEvent.layout.height))}
      >
        <View style={styles.graphic}>
          {graphicSize >= GRAPHIC_SIZE_RANGE_DP.min && <StatusGraphic size={graphicSize} {...graphicProps} />}
        </View>
      </View>
      <Text role="heading" variant="title" isCentered numberOfLines={3}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
  graphicArea: { flexGrow: 1, maxHeight: GRAPHIC_SIZE_RANGE_DP.max },
  // Out of the flow, so that the measured size has no effect on the measurement.
  graphic: { position: 'absolute', inset: 0, alignItems: 'center' },
  details: { gap: spacing.md, paddingTop: spacing.sm },
});
