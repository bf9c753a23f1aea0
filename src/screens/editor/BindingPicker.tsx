import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BINDINGS_BY_ELEMENT_TYPE,
  getBindingName,
  type Binding,
  type ElementType,
} from '../../model/bindings';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

import { getBindingDescription } from './controlText';

const HALF_WIDTH_BINDINGS: readonly Binding[] = [
  'START',
  'SELECT',
  'L3',
  'R3',
  'LCLICK',
  'RCLICK',
  'GAS',
  'BRAKE',
];

type BindingOption = {
  value: Binding | null;
  name: string;
  description?: string;
  width: '25%' | '50%' | '100%';
};

const NO_BINDING_OPTION: BindingOption = {
  value: null,
  name: 'Nothing',
  description: 'Decide before you save',
  width: '100%',
};

function listOptions(type: ElementType): BindingOption[] {
  const options = BINDINGS_BY_ELEMENT_TYPE[type].map((binding): BindingOption => {
    const description = getBindingDescription(type, binding);
    const shortWidth = HALF_WIDTH_BINDINGS.includes(binding) ? '50%' : '25%';
    return {
      value: binding,
      name: getBindingName(binding),
      description,
      width: description ? '100%' : shortWidth,
    };
  });
  return options.length > 1 ? [...options, NO_BINDING_OPTION] : options;
}

type BindingPickerProps = {
  type: ElementType;
  value: Binding | null;
  onChange: (value: Binding | null) => void;
};

export function BindingPicker({ type, value, onChange }: BindingPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Sends" style={styles.grid}>
      {listOptions(type).map(({ value: optionValue, name, description, width }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={description ? `${name}, ${description}` : name}
            onPress={() => onChange(optionValue)}
            style={[styles.target, { width }]}
          >
            <View
              style={[styles.face, description ? styles.row : styles.chip, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {name}
              </Text>
              {description !== undefined && (
                <Text variant="small" color={isSelected ? 'onAccent' : 'secondaryText'}>
                  {description}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { padding: 2, borderRadius: radii.field },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.raisedSurface,
  },
  chip: { alignItems: 'center' },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  selected: { backgroundColor: colors.accent },
});
