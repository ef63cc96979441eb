import { Column, Icon, ListItem, Touchable, type ListItemProps } from '../../../components/ui';
import { cornerRadius, createStyleHook, spacing } from '../../../theme';
import { GOALS, type Goal } from '../../../types/enums';

export const GOAL_DETAILS: Record<Goal, ListItemProps> = {
  networking: {
    title: 'Networking',
    subtitle: 'Meet people at work and events',
    icon: 'briefcase',
    tone: 'good',
  },
  anxiety: {
    title: 'Less anxiety',
    subtitle: 'Talk even when I feel nervous',
    icon: 'leaf',
    tone: 'okay',
  },
  friends: {
    title: 'New friends',
    subtitle: 'Turn chats into friendships',
    icon: 'people',
    tone: 'accent',
  },
  preparation: {
    title: 'Preparation',
    subtitle: 'Get ready for a talk that matters',
    icon: 'compass',
    tone: 'brand',
  },
  general: {
    title: 'General',
    subtitle: 'Get better at everyday talk',
    icon: 'chatbubbles',
    tone: 'accent',
  },
};

interface GoalPickerProps {
  value: Goal;
  onChange(goal: Goal): void;
}

export function GoalPicker({ value, onChange }: GoalPickerProps) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label="Goal">
      {GOALS.map((goal) => {
        const isSelected = goal === value;
        const mark = isSelected ? (
          <Icon name="checkmark-circle" size={22} />
        ) : (
          <Icon name="ellipse-outline" size={22} color="softText" />
        );
        return (
          <Touchable
            key={goal}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(goal)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <ListItem {...GOAL_DETAILS[goal]} trailing={mark} />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  option: {
    padding: spacing.smd,
    borderWidth: 1.5,
    borderColor: palette.line,
    borderRadius: cornerRadius.lg,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.brand.foreground },
}));
