import { useNavigation } from '@react-navigation/native';

import { ListItem } from '../../../components/ui';
import type { Suggestion } from '../../../rules/plan';
import { describeSuggestion } from '../lib/describeSuggestion';

export function SuggestionRow({ suggestion }: { suggestion: Suggestion }) {
  const navigation = useNavigation();

  function openSuggestion() {
    switch (suggestion.kind) {
      case 'scenario':
        return navigation.navigate('ScenarioPlayer', { scenarioId: suggestion.scenario.id });
      case 'review':
      case 'quiz':
        return navigation.navigate('Quiz');
      case 'topics':
        return navigation.navigate(
          'Topics',
          suggestion.goal === 'networking' ? { eventType: 'conference' } : undefined,
        );
      case 'game':
        return navigation.navigate('Game');
    }
  }

  return <ListItem {...describeSuggestion(suggestion)} onPress={openSuggestion} />;
}
