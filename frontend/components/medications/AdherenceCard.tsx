import type {Adherence} from '@kushalam/domain/contract/medications';
import {countDoses} from '@kushalam/domain/medications/adherence';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';
import AdherencePercent from './AdherencePercent';
import AdherenceStrip from './AdherenceStrip';

export default function AdherenceCard({
  percent,
  days,
}: Adherence): ReactElement {
  const {t} = useTranslation();
  return (
    <Card testID="adherence">
      <Row wrap justify="space-between">
        <View style={styles.text}>
          <Text variant="heading" headingLevel={2}>
            {t('medications.adherence.title')}
          </Text>
          <Text variant="small" color="muted">
            {percent === null
              ? t('medications.adherence.none')
              : t('medications.adherence.summary', countDoses(days))}
          </Text>
        </View>
        <AdherencePercent percent={percent} variant="display" />
      </Row>
      <AdherenceStrip days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flexGrow: 1, flexBasis: 140},
});
