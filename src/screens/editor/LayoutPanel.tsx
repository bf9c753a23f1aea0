import Mirror from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Move from 'lucide-react-native/icons/move';
import Pointer from 'lucide-react-native/icons/pointer';
import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layoutMirrored } from '../../state/editorSlice';
import { useAppDispatch } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/theme';

const TIPS = [
  { icon: Pointer, text: 'Tap a control to set it up.' },
  { icon: Move, text: 'Drag it to move it.' },
  { icon: Scaling, text: 'Drag a corner to resize it.' },
];

/** Takes the inspector's position while no control is selected. */
export function LayoutPanel({ hasElements }: { hasElements: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <>
      <ScrollView contentContainerStyle={styles.tips}>
        {TIPS.map(({ icon, text }) => (
          <View key={text} style={styles.tip}>
            <Icon icon={icon} size={20} color="accent" />
            <Text variant="caption" color="secondaryText" style={styles.tipText}>
              {text}
            </Text>
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <Text variant="small" color="secondaryText" isCentered>
          Left-handed? Swap sides.
        </Text>
        <Button
          label="Mirror layout"
          icon={Mirror}
          isCompact
          disabled={!hasElements}
          onPress={() => dispatch(layoutMirrored())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tips: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
  footer: { gap: spacing.sm, padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});
