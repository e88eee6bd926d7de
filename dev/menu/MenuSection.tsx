import { useState, type ReactNode } from 'react';

import { Chip, ChipRow, Section } from '@/components/ui';

interface ActionSectionProps<Value> {
  title: string;
  valuesByLabel: Record<string, Value>;
  /** Marks the chip that has this value. */
  selectedValue?: Value;
  onPress(value: Value): void;
}

/** A row of chips, one for each entry of `valuesByLabel`. */
export function ActionSection<Value>({
  title,
  valuesByLabel,
  selectedValue,
  onPress,
}: ActionSectionProps<Value>): ReactNode {
  return (
    <Section title={title} variant="label">
      <ChipRow>
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <Chip
            key={label}
            label={label}
            role={selectedValue === undefined ? 'button' : 'radio'}
            isSelected={value === selectedValue}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

interface ChoiceSectionProps<Value> extends Pick<
  ActionSectionProps<Value>,
  'title' | 'valuesByLabel'
> {
  /** Read each time the menu opens. */
  getValue(): Value;
  onChange(value: Value): void;
}

/** A single choice whose state a stand-in holds. */
export function ChoiceSection<Value>({
  getValue,
  onChange,
  ...props
}: ChoiceSectionProps<Value>): ReactNode {
  const [selectedValue, setSelectedValue] = useState(getValue);

  function handlePress(value: Value): void {
    setSelectedValue(value);
    onChange(value);
  }

  return <ActionSection {...props} selectedValue={selectedValue} onPress={handlePress} />;
}
