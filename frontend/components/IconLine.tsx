import type {ReactElement} from 'react';
import type {IconName} from '../theme';
import Decoration from './Decoration';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

interface IconLineProps {
  icon: IconName;
  text: string;
}

export default function IconLine({icon, text}: IconLineProps): ReactElement {
  return (
    <Row>
      <Decoration>
        <Icon name={icon} size={22} color="forest" />
      </Decoration>
      <Text>{text}</Text>
    </Row>
  );
}
