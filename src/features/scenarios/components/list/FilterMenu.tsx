import { useState } from 'react';

import { BottomSheet, ChoiceGroup, Icon, Text, Touchable } from '../../../../components/ui';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../../theme';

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
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value ? options[value] : allLabel;
  const color = value ? 'onBrand' : 'text';

  function selectChoice(choice: Value | 'all') {
    setIsOpen(false);
    onChange(choice === 'all' ? undefined : choice);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={[styles.chip, value !== undefined && styles.active]}
      >
        <Text variant="label" color={color} style={layoutStyles.shrink}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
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

const useStyles = createStyleHook((palette) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.smd,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.card,
  },
  active: { borderColor: palette.brand.foreground, backgroundColor: palette.brand.foreground },
}));
