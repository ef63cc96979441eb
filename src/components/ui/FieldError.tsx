import { layoutStyles } from '../../theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A validation message, placed directly below its field. Renders nothing without a message. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="xs">
      <Icon name="alert-circle" size={16} color="weak" />
      <Text variant="caption" color="weak" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}
