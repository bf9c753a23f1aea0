import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconComponent } from '../../../ui/Icon';
import type { StatusTone } from '../../../ui/StatusChip';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';

import { Beacon } from './Beacon';

const BEACON_HEIGHT_FRACTION = 0.24;
const MAX_BEACON_SIZE_DP = 240;
/** A longer message needs the drawing's space. */
const SHORT_MESSAGE_LENGTH = 60;

export type StatusContent = {
  icon: IconComponent;
  tone: StatusTone;
  title: string;
  message?: string;
  isPulsing?: boolean;
};

/** The beacon, with the connection's state in words below it. Centred in the free height of its parent. */
export function StatusPanel({
  title,
  message,
  children,
  ...beaconProps
}: StatusContent & { children?: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  const fullSize = Math.min(height * BEACON_HEIGHT_FRACTION, MAX_BEACON_SIZE_DP);
  const size = Math.round((message?.length ?? 0) > SHORT_MESSAGE_LENGTH ? fullSize * 0.72 : fullSize);

  return (
    <View style={styles.panel}>
      <Beacon size={size} {...beaconProps} />
      <Text role="heading" variant="title" isCentered numberOfLines={3} style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" isCentered style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.lg,
  },
  text: { maxWidth: '100%' },
  details: { alignSelf: 'stretch', gap: spacing.md, paddingTop: spacing.sm },
});
