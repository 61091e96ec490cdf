import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, tones, type IconName, type Tone} from '../theme';
import Card from './Card';
import Decoration from './Decoration';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

interface CalloutProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

export default function Callout({
  tone = 'amber',
  icon,
  title,
  message,
  children,
}: CalloutProps): ReactElement {
  const {foreground} = tones[tone];
  return (
    <Card tone={tone} style={styles.card}>
      <Row align="flex-start">
        <Decoration>
          {icon && <Icon name={icon} color={foreground} />}
        </Decoration>
        <View style={styles.text}>
          {title ? (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={title ? 'small' : 'body'} color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  text: {flex: 1, gap: 2},
});
