import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Card, ListItem, Text, useToast } from '../../../components/ui';
import { useStoreDispatch } from '../../../store/hooks';
import { eraseAllData } from '../../../store/thunks/erase';
import { EraseSheet, ExportItem } from '../../backup';

export function DataCard() {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);

  async function eraseData() {
    await dispatch(eraseAllData());
    showToast({ message: 'Your data is erased.' });
  }

  return (
    <>
      <Card overline="Your data">
        <Text variant="caption" color="softText">
          Phone backups leave Thaw out, so export a copy to keep. The file is not encrypted: anyone
          who has it can read your journal.
        </Text>
        <ExportItem />
        <ListItem
          icon="folder-open"
          tone="accent"
          title="Restore from a file"
          subtitle="Bring back an export"
          onPress={() => navigation.navigate('Restore')}
        />
        <ListItem
          icon="trash"
          tone="weak"
          title="Erase all data"
          subtitle="Start again from the beginning"
          onPress={() => setIsEraseSheetOpen(true)}
        />
      </Card>
      {isEraseSheetOpen && (
        <EraseSheet onErase={eraseData} onCancel={() => setIsEraseSheetOpen(false)} />
      )}
    </>
  );
}
