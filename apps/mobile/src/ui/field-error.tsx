import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { CaptionIcon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap={6} align="flex-start">
      <CaptionIcon icon={CircleAlert} size={17} color="danger" />
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
