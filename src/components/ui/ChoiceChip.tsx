import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceChip({ label, isSelected, onPress, role = 'radio' }: ChoiceChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {role === 'checkbox' && isSelected && <Icon name="checkmark" size={16} color="onBrand" />}
      <Text variant="label" color={isSelected ? 'onBrand' : 'text'} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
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

const useStyles = createStyleHook((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.brand.foreground, backgroundColor: palette.brand.foreground },
}));
