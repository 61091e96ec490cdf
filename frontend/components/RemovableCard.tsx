import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import Card from './Card';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

interface RemovableCardProps extends PropsWithChildren {
  title: string;
  removeLabel: string;
  onRemove: () => void;
}

/** The fields of one entry in a form's list. */
export default function RemovableCard({
  title,
  removeLabel,
  onRemove,
  children,
}: RemovableCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} tone="white" style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="bodyStrong" color="forest">
          {title}
        </Text>
        <IconButton
          variant="plain"
          icon="delete-outline"
          label={removeLabel}
          onPress={onRemove}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {marginVertical: -spacing.md, marginRight: -spacing.md},
});
