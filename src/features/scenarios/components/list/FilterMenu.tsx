import { useState } from 'react';

import { BottomSheet, Chip, ChoiceGroup } from '../../../../components/ui';

interface FilterMenuProps<Value extends string> {
  label: string;
  /** The label of the choice that clears the filter. */
  allLabel: string;
  options: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A chip that shows a filter's value and opens a sheet of its choices. */
export function FilterMenu<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterMenuProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value ? options[value] : allLabel;

  function selectChoice(choice: Value | 'all') {
    setIsOpen(false);
    onChange(choice === 'all' ? undefined : choice);
  }

  return (
    <>
      <Chip
        aria-label={`${label}: ${valueLabel}`}
        label={valueLabel}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <ChoiceGroup<Value | 'all'>
            label={label}
            options={{ all: allLabel, ...options }}
            value={value ?? 'all'}
            onChange={selectChoice}
          />
        </BottomSheet>
      )}
    </>
  );
}
