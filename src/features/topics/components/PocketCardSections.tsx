import { Card, Notice, PhraseList } from '../../../components/ui';
import { listExitLines } from '../../../content/exitLines';
import { useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { updatePrepList } from '../../../store/thunks/prepLists';
import { updateProfile } from '../../../store/thunks/profile';
import type { PrepList } from '../../../types/records';
import { EditableTextCard } from './EditableTextCard';
import { StartersCard } from './StartersCard';

export function PocketCardSections({ prepList }: { prepList: PrepList }) {
  const dispatch = useStoreDispatch();
  const introduction = useStoreSelector((state) => state.profile?.introduction ?? '');

  return (
    <>
      <Notice icon="eye" title="Put this away once you're talking" />
      <EditableTextCard
        subject="introduction"
        text={introduction}
        emptyHint="Who you are, in two sentences"
        fieldLabel="Introduction"
        fieldDescription="Your name, then what fills your days. It appears on all your pocket cards."
        placeholder="I'm Ana. I help hospitals plan their meals."
        onSave={(text) => dispatch(updateProfile({ introduction: text }))}
      />
      <StartersCard prepList={prepList} />
      <EditableTextCard
        subject="notes"
        text={prepList.notes}
        emptyHint="Names and things to remember"
        fieldLabel="Notes"
        fieldDescription="These appear on this pocket card only."
        placeholder="Who will be there? What would you like to ask them?"
        onSave={(notes) => dispatch(updatePrepList(prepList.id, { notes }))}
      />
      <Card overline="Ways to leave politely">
        <PhraseList phrases={listExitLines(prepList.eventType)} />
      </Card>
    </>
  );
}
