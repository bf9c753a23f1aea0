import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getBindingName } from '../../model/bindings';
import { BUTTON_MODES, type LayoutElement } from '../../model/layout';
import { labelChanged, optionsChanged, type ElementOptions } from '../../state/editorSlice';
import { useAppDispatch } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/theme';

import { BindingPicker } from './BindingPicker';
import { CaptionedField } from './CaptionedField';
import { MODE_DESCRIPTIONS, MODE_NAMES } from './controlText';
import type { ElementErrors } from './validateDraft';

/** Four touch targets, so that A, B, X and Y share a row. */
export const INSPECTOR_WIDTH_DP = 4 * sizes.touchTarget + 2 * spacing.sm;

const MODE_OPTIONS = BUTTON_MODES.map((mode) => ({ value: mode, label: MODE_NAMES[mode] }));

type InspectorProps = { element: LayoutElement; errors: ElementErrors | undefined; onDuplicate: () => void };

export function Inspector({ element, errors, onDuplicate }: InspectorProps): ReactElement {
  const dispatch = useAppDispatch();
  const { id, type, label, binding, mode = 'press', tapToClick = false } = element;
  const modeDescription = MODE_DESCRIPTIONS[mode];

  function changeOptions(options: ElementOptions): void {
    dispatch(optionsChanged({ id, ...options }));
  }

  return (
    <>
      {/* Outside the scroll view and at the top, where the keyboard never covers it. */}
      <View style={styles.header}>
        <CaptionedField
          label="Label"
          value={label}
          placeholder={type === 'button' && binding !== null ? getBindingName(binding) : 'Optional'}
          isInvalid={errors?.label !== undefined}
          onChangeText={(newLabel) => dispatch(labelChanged({ id, label: newLabel }))}
          style={styles.labelField}
        />
        <IconButton icon={Copy} label="Duplicate control" onPress={onDuplicate} />
      </View>
      {errors?.binding === undefined ? (
        <Text variant="small" color="secondaryText" style={styles.caption}>
          {binding === null ? 'Sends nothing' : `Sends ${getBindingName(binding)}`}
        </Text>
      ) : (
        <Text role="alert" aria-live="polite" variant="small" color="danger" style={styles.caption}>
          {errors.binding}
        </Text>
      )}
      <ScrollView
        // A new error scrolls back to the most used bindings.
        key={errors?.binding}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.bindings}
      >
        <BindingPicker type={type} value={binding} onChange={(value) => changeOptions({ binding: value })} />
      </ScrollView>
      {type === 'button' && (
        <View style={styles.footer}>
          {modeDescription !== undefined && (
            <Text variant="small" color="secondaryText" isCentered>
              {modeDescription}
            </Text>
          )}
          <SegmentedControl
            label="Mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={(value) => changeOptions({ mode: value })}
          />
        </View>
      )}
      {binding === 'POINTER' && (
        <SwitchRow
          label="Tap to click"
          isOn={tapToClick}
          onChange={(isOn) => changeOptions({ tapToClick: isOn })}
          style={styles.switch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingTop: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  labelField: { flex: 1 },
  caption: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 2 },
  bindings: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  footer: { gap: spacing.xs, padding: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  switch: { padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
