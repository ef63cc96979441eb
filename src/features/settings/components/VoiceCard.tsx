import { Card, ListItem } from '../../../components/ui';
import { useStoreSelector } from '../../../store/hooks';
import { VoiceUnavailableHelp } from './VoiceUnavailableHelp';

export function VoiceCard() {
  const speech = useStoreSelector((state) => state.capabilities.speech);
  return (
    <Card overline="Voice">
      {speech === null && (
        <ListItem
          icon="mic"
          tone="neutral"
          title="Voice practice"
          subtitle="Checking this phone…"
        />
      )}
      {speech?.isAvailable === true && (
        <ListItem
          icon="mic"
          tone="good"
          title="Voice practice is available"
          subtitle="Your voice stays on this phone"
        />
      )}
      {speech?.isAvailable === false && (
        <>
          <ListItem
            icon="mic-off"
            tone="neutral"
            title="Voice practice is hidden"
            subtitle="You can still tap or type your replies"
          />
          <VoiceUnavailableHelp reason={speech.reason} />
        </>
      )}
    </Card>
  );
}
