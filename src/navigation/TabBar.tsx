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

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  routeName: keyof TabRoutes;
  isSelected: boolean;
}

function TabButton({ navigation, routeKey, routeName, isSelected }: TabButtonProps) {
  const styles = useStyles();
  const { label, icon, selectedIcon } = TABS[routeName];
  const color = isSelected ? 'brand' : 'softText';

  function selectTab() {
    // The selected tab's stack listens for this event and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(routeName);
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={selectTab}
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
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Row role="tablist" gap="none" style={layoutStyles.centredColumn}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            navigation={navigation}
            routeKey={key}
            routeName={name as keyof TabRoutes}
            isSelected={index === state.index}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.tabBar },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  selectedLabel: { fontFamily: fontFamily.bold },
}));
