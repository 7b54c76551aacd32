import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioItem, Sheet } from '../../ui';

export interface Choice {
  value: string;
  label: string;
}

interface ChoiceSheetProps {
  title: string;
  choices: Choice[];
  selectedValue?: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** Closes on a selection. */
export function ChoiceSheet({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps): ReactElement {
  function handlePress(value: string): void {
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
