import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import Row from '../Row';
import Text from '../Text';

export default function BulletList({items}: {items: string[]}): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {items.map(item => (
        <Row key={item} role="listitem" align="baseline" gap={spacing.sm}>
          <Text
            aria-hidden
            variant="bodyStrong"
            color="red"
            style={styles.bullet}>
            •
          </Text>
          <Text>{item}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 6},
  bullet: {flexShrink: 0},
});
