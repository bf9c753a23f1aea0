import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LayoutElement, LayoutContent } from '../../model/layout';
import { useBackListener } from '../../services/useBackListener';
import { hasDraftChanges, selectDraft, selectSelectedElement } from '../../state/editorSlice';
import { useAppSelector } from '../../state/hooks';
import { SafeArea } from '../../ui/SafeArea';
import { colors, radii, spacing } from '../../ui/theme';

import { FieldErrors } from './FieldErrors';
import { Inspector, INSPECTOR_WIDTH_DP } from './Inspector';
import { LayoutPanel } from './LayoutPanel';
import { LeavePrompt } from './LeavePrompt';
import { Stage } from './stage/Stage';
import { Toolbar } from './Toolbar';
import { useDraftForm } from './useDraftForm';
import { useElementActions } from './useElementActions';

/** A window that shrinks for the keyboard cuts the canvas off below this height, instead of scaling it down. */
const MIN_BODY_HEIGHT_DP = 240;

type EditorProps = {
  layoutId: string | undefined;
  savedContent: LayoutContent;
  /** The names of all other custom layouts. */
  otherNames: readonly string[];
  onTest: (elements: LayoutElement[]) => void;
  onExit: () => void;
};

export function Editor({ layoutId, savedContent, otherNames, onTest, onExit }: EditorProps): ReactElement {
  const draft = useAppSelector(selectDraft);
  const selectedElement = useAppSelector(selectSelectedElement);
  const hasChanges = useAppSelector((state) => hasDraftChanges(state, savedContent));
  const form = useDraftForm({ draft, layoutId, otherNames, onSaved: onExit });
  const elementActions = useElementActions(draft.elements);
  const [isLeavePromptOpen, setIsLeavePromptOpen] = useState(false);
  const selectedErrors = selectedElement && form.errorsByElementId.get(selectedElement.id);

  function requestExit(): void {
    Keyboard.dismiss();
    if (hasChanges) setIsLeavePromptOpen(true);
    else onExit();
  }

  function testDraft(): void {
    Keyboard.dismiss();
    onTest(draft.elements);
  }

  function saveDraft(): void {
    Keyboard.dismiss();
    setIsLeavePromptOpen(false);
    void form.save();
  }

  useBackListener(requestExit, useIsFocused());

  return (
    <View style={styles.screen}>
      <SafeArea aria-hidden={isLeavePromptOpen} style={styles.fill}>
        <Toolbar
          draft={draft}
          selectedElement={selectedElement}
          isNameInvalid={form.nameError !== undefined}
          onClose={requestExit}
          onTest={testDraft}
          onSave={saveDraft}
        />
        <View style={styles.body}>
          <View style={styles.fill}>
            <Stage
              elements={draft.elements}
              selectedElement={selectedElement}
              errorsByElementId={form.errorsByElementId}
              elementCountError={form.elementCountError}
              elementActions={elementActions}
            />
            <FieldErrors nameError={form.nameError} labelError={selectedErrors?.label} />
          </View>
          <View style={styles.sidePanel}>
            {selectedElement ? (
              <Inspector
                key={selectedElement.id}
                element={selectedElement}
                errors={selectedErrors}
                onDuplicate={() => elementActions.addDuplicate(selectedElement)}
              />
            ) : (
              <LayoutPanel hasElements={draft.elements.length > 0} />
            )}
          </View>
        </View>
      </SafeArea>
      {isLeavePromptOpen && (
        <LeavePrompt onSave={saveDraft} onDiscard={onExit} onClose={() => setIsLeavePromptOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  body: { flex: 1, flexDirection: 'row', minHeight: MIN_BODY_HEIGHT_DP },
  sidePanel: {
    width: INSPECTOR_WIDTH_DP,
    margin: spacing.sm,
    marginLeft: 0,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
