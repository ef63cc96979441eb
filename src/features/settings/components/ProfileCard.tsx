import { useState } from 'react';

import {
  BottomSheet,
  Card,
  ListItem,
  Text,
  TextEditSheet,
  useSubmit,
} from '../../../components/ui';
import { trimToNull } from '../../../lib/text';
import { useStoreDispatch } from '../../../store/hooks';
import { updateProfile } from '../../../store/thunks/profile';
import type { Goal } from '../../../types/enums';
import type { Profile } from '../../../types/records';
import {
  DISPLAY_NAME_INPUT_PROPS,
  GOAL_DETAILS,
  GoalPicker,
  validateDisplayName,
} from '../../profile';

function GoalSheet({ goal, onClose }: { goal: Goal; onClose(): void }) {
  const dispatch = useStoreDispatch();
  const saveGoal = useSubmit(async (newGoal: Goal) => {
    await dispatch(updateProfile({ goal: newGoal }));
    onClose();
  });
  return (
    <BottomSheet title="Your goal" onClose={onClose}>
      <Text color="softText">
        It sets which lessons Thaw suggests. Your progress stays as it is.
      </Text>
      <GoalPicker value={goal} onChange={saveGoal} />
    </BottomSheet>
  );
}

export function ProfileCard({ profile: { displayName, goal } }: { profile: Profile }) {
  const dispatch = useStoreDispatch();
  const [openSheet, setOpenSheet] = useState<'name' | 'goal' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Card overline="You">
        <ListItem
          icon="person"
          title="Name"
          subtitle={displayName || 'Not set'}
          onPress={() => setOpenSheet('name')}
        />
        <ListItem
          {...GOAL_DETAILS[goal]}
          title="Goal"
          subtitle={GOAL_DETAILS[goal].title}
          onPress={() => setOpenSheet('goal')}
        />
      </Card>
      {openSheet === 'name' && (
        <TextEditSheet
          {...DISPLAY_NAME_INPUT_PROPS}
          title="Your name"
          initialText={displayName ?? ''}
          validateText={validateDisplayName}
          onSave={(name) => dispatch(updateProfile({ displayName: trimToNull(name) }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'goal' && <GoalSheet goal={goal} onClose={closeSheet} />}
    </>
  );
}
