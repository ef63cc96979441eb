import { useNavigation } from '@react-navigation/native';

import { Button, Row, useSubmit } from '../../../components/ui';
import { useStoreDispatch } from '../../../store/hooks';
import { loadRehearsalScenarioId } from '../../../store/thunks/prepLists';
import { layoutStyles } from '../../../theme';
import type { Setting } from '../../../types/enums';

export function PocketCardActions({ setting }: { setting: Setting }) {
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();

  const openRehearsal = useSubmit(async () => {
    const scenarioId = await dispatch(loadRehearsalScenarioId(setting));
    navigation.navigate('ScenarioPlayer', { scenarioId });
  }, "Couldn't open a scenario.");

  return (
    <Row canWrap>
      <Button label="Rehearse" onPress={openRehearsal} style={layoutStyles.grow} />
      <Button
        variant="secondary"
        label="Reflect afterwards"
        onPress={() => navigation.navigate('JournalEditor', { initialValues: { setting } })}
        style={layoutStyles.grow}
      />
    </Row>
  );
}
