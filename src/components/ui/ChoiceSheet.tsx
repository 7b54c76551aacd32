import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioItem } from './RadioItem';
import { Sheet } from './Sheet';

export interface Choice<Value = string> {
  value: Value;
  label: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: Choice<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Closes on a selection. */
export function ChoiceSheet<Value extends string>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  function handlePress(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, label }) => (
          <RadioItem
            key={value}
            title={label}
            isSelected={value === selectedValue}
            onPress={() => handlePress(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
