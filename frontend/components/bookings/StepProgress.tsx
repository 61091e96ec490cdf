import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import Row from '../Row';

interface StepProgressProps {
  completed: number;
  total: number;
}

export default function StepProgress({
  completed,
  total,
}: StepProgressProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('bookings.progress', {completed, total})}
      gap={spacing.xs}>
      {Array.from({length: total}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < completed && styles.completed]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  completed: {backgroundColor: colors.forest},
});
