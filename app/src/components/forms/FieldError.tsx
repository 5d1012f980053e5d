import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert" gap="xs" align="flex-start">
      <Icon name="error" color="danger" size={18} />
      <Text variant="detailBold" color="danger">
        {message}
      </Text>
    </Row>
  );
}
