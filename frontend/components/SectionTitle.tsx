import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import Button from './Button';
import Row from './Row';
import Text from './Text';

interface SectionTitleProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export default function SectionTitle({
  title,
  actionLabel,
  onAction,
}: SectionTitleProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {actionLabel && onAction ? (
        <Button
          variant="link"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: spacing.sm},
  // The link's touch target overlaps the gaps around the row, so every title has the same spacing.
  action: {marginVertical: -spacing.md},
});
