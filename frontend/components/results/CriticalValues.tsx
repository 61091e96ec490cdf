import type {Result} from '@kushalam/domain/contract/results';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing} from '../../theme';
import {getResultName} from '../../utils/resultText';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';
import Measurement from './Measurement';

export default function CriticalValues({
  values,
}: {
  values: Result[];
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <Card isInner tone="white">
      {values.map((value, index) => (
        <Row key={index} wrap gap={spacing.xs} justify="space-between">
          <View style={styles.name}>
            <Text variant="bodyStrong">{getResultName(value, language)}</Text>
            {value.range ? (
              <Text variant="small" color="muted">
                {t('results.range', {range: value.range})}
              </Text>
            ) : null}
          </View>
          <Measurement result={value} variant="headline" />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: {flexShrink: 1},
});
