import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';

import { IconButton } from './IconButton';
import { SafeArea } from './SafeArea';
import { Text } from './Text';
import { colors, sizes, spacing } from './theme';

type ScreenProps = {
  title: string;
  /** Given by stack screens. A screen without it is a tab, whose bottom inset belongs to the tab bar. */
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Stays below the content, within thumb reach. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of a portrait screen. Put the content in a `ScreenScrollView` or in a list. */
export function Screen({ title, onBack, headerAction, footer, children }: ScreenProps): ReactElement {
  return (
    <SafeArea isBottomInsetIgnored={!onBack} style={styles.screen}>
      <View style={styles.column}>
        <View style={styles.header}>
          {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} style={styles.backButton} />}
          <Text role="heading" variant={onBack ? 'title' : 'display'} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {headerAction}
        </View>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </SafeArea>
  );
}

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export const screenContentStyle: ViewStyle = { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg };

export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyle, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
