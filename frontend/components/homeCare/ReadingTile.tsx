import type {VitalReading} from '@kushalam/domain/care/vitals';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing} from '../../theme';
import Badge from '../Badge';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';
import Measurement from '../results/Measurement';

interface ReadingTileProps extends Pick<
  ComponentProps<typeof Card>,
  'tone' | 'style' | 'testID'
> {
  reading: VitalReading;
}

export default function ReadingTile({
  reading,
  ...cardProps
}: ReadingTileProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <Card accessible isInner {...cardProps}>
      <Row wrap gap={spacing.xs} justify="space-between">
        <View style={styles.value}>
          <Text variant="small" color="muted">
            {reading.name[language]}
          </Text>
          <Measurement result={reading} variant="title" />
        </View>
        {reading.alarm && (
          <Badge tone="solidRed" label={t(`homeCare.alarm.${reading.alarm}`)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: {maxWidth: '100%'},
});
