import { Chip } from './Chip';
import { Row } from './Flex';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceChip({ label, isSelected, onPress, role = 'radio' }: ChoiceChipProps) {
  return (
    <Chip
      role={role}
      aria-checked={isSelected}
      label={label}
      isSelected={isSelected}
      icon={role === 'checkbox' && isSelected ? 'checkmark' : undefined}
      onPress={onPress}
    />
  );
}

interface ChoiceGroupProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  /** The visible label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** A wrapping row of chips, of which exactly one is selected. */
export function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} canWrap>
      {(Object.keys(options) as Value[]).map((option) => (
        <ChoiceChip
          key={option}
          label={options[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
