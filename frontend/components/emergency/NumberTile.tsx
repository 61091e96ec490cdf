import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import CallButton from './CallButton';

interface NumberTileProps {
  number: string;
  title: string;
  detail?: string;
}

/** A secondary emergency number. Tiles share a row until their text needs the width. */
export default function NumberTile({
  number,
  title,
  detail,
}: NumberTileProps): ReactElement {
  return (
    <CallButton number={number} style={styles.tile}>
      <Row justify="space-between" gap={spacing.xs}>
        <Text variant="headline" color="red">
          {number}
        </Text>
        <Icon name="call" size={20} color="red" />
      </Row>
      <View>
        <Text variant="smallStrong">{title}</Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </View>
    </CallButton>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.redTint,
  },
});
