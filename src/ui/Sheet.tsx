import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from './theme';

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Returns to the sheet's previous page, from the header's arrow and from system Back. */
  onBack?: () => void;
  children: ReactNode;
};

/**
 * A bottom sheet for portrait screens; mount it to show it. It opens a window of its own, which can bring
 * the system bars back, so full-screen screens use `Overlay`.
 */
export function Sheet({ title, onClose, onBack, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onBack ?? onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the navigation bar, for which the sheet already has padding.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.window, { paddingTop: insets.top + spacing.xl }]}
      >
        <Scrim onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            {onBack && (
              <IconButton icon={ArrowLeft} label="Back" onPress={onBack} style={styles.backButton} />
            )}
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" color="secondaryText" onPress={onClose} />
          </View>
          <ScrollView
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingRight: spacing.sm,
    paddingLeft: spacing.lg,
  },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
