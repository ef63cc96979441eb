import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../components/ui';
import { createStyleHook, fontFamily, layoutStyles, spacing } from '../theme';
import type { IconName } from '../types/icons';
import type { TabRoutes } from '../types/routes';

const TABS: Record<keyof TabRoutes, { label: string; icon: IconName; selectedIcon: IconName }> = {
  HomeTab: { label: 'Home', icon: 'home-outline', selectedIcon: 'home' },
  LearnTab: { label: 'Learn', icon: 'book-outline', selectedIcon: 'book' },
  PracticeTab: { label: 'Practice', icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  JournalTab: { label: 'Journal', icon: 'create-outline', selectedIcon: 'create' },
  ProgressTab: { label: 'Progress', icon: 'stats-chart-outline', selectedIcon: 'stats-chart' },
};

/** The largest text scale at which five labels fit a 320-point screen. */
const MAX_LABEL_SCALE = 1.2;

/** React Native maps the tab role to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function selectTab(route: { key: string; name: string }, isSelected: boolean) {
    // The selected tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" gap="none" style={layoutStyles.centredColumn}>
        {state.routes.map((route, index) => {
          const { label, icon, selectedIcon } = TABS[route.name as keyof TabRoutes];
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'softText';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <Text
                variant="footnote"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={isSelected && styles.selectedLabel}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.tabBar },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  selectedLabel: { fontFamily: fontFamily.bold },
}));
