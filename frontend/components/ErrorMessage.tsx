import type {ReactElement} from 'react';
import {useAnnouncement} from '../hooks/useAnnouncement';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function ErrorMessage({
  message,
}: {
  message: string;
}): ReactElement {
  useAnnouncement(message);
  return (
    <Row role="alert" gap={6} align="flex-start">
      <Icon name="error-outline" size={19} color="red" />
      <Text variant="small" color="red">
        {message}
      </Text>
    </Row>
  );
}
