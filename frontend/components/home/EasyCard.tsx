import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, type IconName, type Tone} from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import LargeText from '../LargeText';

interface EasyCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  tone?: Tone;
  onPress?: () => void;
}

export default function EasyCard({
  icon,
  title,
  tone,
  onPress,
  children,
}: EasyCardProps): ReactElement {
  return (
    <Card tone={tone} onPress={onPress}>
      <Row gap={spacing.sm}>
        <Icon name={icon} size={30} />
        <LargeText style={styles.title}>{title}</LargeText>
        {onPress && <Icon name="chevron-right" size={30} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
});
