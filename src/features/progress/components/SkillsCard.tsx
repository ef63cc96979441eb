import { useNavigation } from '@react-navigation/native';

import { Button, Text } from '../../../components/ui';
import { RECENT_DAY_COUNT } from '../../../rules/recentPeriod';
import { hasSkillActivity, MIN_VERDICT_SAMPLE_SIZE, type Skill } from '../../../rules/skills';
import { TitledCard } from '../../charts';
import { SkillRow } from './SkillRow';

function EmptySkills() {
  const navigation = useNavigation();

  function openScenarioList() {
    navigation.navigate('Tabs', {
      screen: 'PracticeTab',
      params: { screen: 'ScenarioList', initial: false },
    });
  }

  return (
    <>
      <Text color="softText">
        Your scenario replies, quiz answers and real conversations will show here, track by track.
      </Text>
      <Button variant="secondary" isCompact label="Try a scenario" onPress={openScenarioList} />
    </>
  );
}

export function SkillsCard({ skills }: { skills: Skill[] }) {
  return (
    <TitledCard title="Skills" caption={`Last ${RECENT_DAY_COUNT} days`}>
      {skills.some(hasSkillActivity) ? (
        <>
          {skills.map((skill) => (
            <SkillRow key={skill.track.id} skill={skill} />
          ))}
          <Text variant="caption" color="softText">
            It takes {MIN_VERDICT_SAMPLE_SIZE} replies or quiz answers to say how a skill is going.
            Real-life uses come from your journal and challenges.
          </Text>
        </>
      ) : (
        <EmptySkills />
      )}
    </TitledCard>
  );
}
