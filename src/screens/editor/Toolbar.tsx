import Play from 'lucide-react-native/icons/play';
import Redo from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ELEMENT_COUNT, type LayoutElement, type LayoutContent } from '../../model/layout';
import {
  elementRemoved,
  nameChanged,
  redoEdit,
  selectCanRedo,
  selectCanUndo,
  undoEdit,
} from '../../state/editorSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

import { CaptionedField } from './CaptionedField';

type ToolbarProps = {
  draft: LayoutContent;
  selectedElement: LayoutElement | undefined;
  isNameInvalid: boolean;
  onClose: () => void;
  onTest: () => void;
  onSave: () => void;
};

export function Toolbar({
  draft,
  selectedElement,
  isNameInvalid,
  onClose,
  onTest,
  onSave,
}: ToolbarProps): ReactElement {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);
  const elementCount = draft.elements.length;

  return (
    <View style={styles.toolbar}>
      <IconButton icon={X} label="Close editor" onPress={onClose} />
      <CaptionedField
        label="Layout name"
        value={draft.name}
        placeholder="Tap to name it"
        isInvalid={isNameInvalid}
        onChangeText={(name) => dispatch(nameChanged(name))}
        style={styles.name}
      />
      <Text
        variant="small"
        color={elementCount < MAX_ELEMENT_COUNT ? 'secondaryText' : 'warning'}
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {`${elementCount} of ${MAX_ELEMENT_COUNT} controls`}
      </Text>
      <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={() => dispatch(undoEdit())} />
      <IconButton icon={Redo} label="Redo" disabled={!canRedo} onPress={() => dispatch(redoEdit())} />
      <IconButton
        icon={Trash}
        label="Delete control"
        disabled={!selectedElement}
        onPress={() => selectedElement && dispatch(elementRemoved(selectedElement.id))}
      />
      <Button
        label="Test"
        icon={Play}
        isCompact
        disabled={elementCount === 0}
        onPress={onTest}
        style={styles.action}
      />
      <Button label="Save" tone="primary" isCompact onPress={onSave} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  name: { width: 240, flexShrink: 1 },
  // The basis fits "controls" at the largest text size: Yoga, unlike CSS, has no minimum content width.
  count: { flexGrow: 1, flexBasis: 76, flexShrink: 0, paddingLeft: spacing.md },
  action: { marginLeft: spacing.sm },
});
