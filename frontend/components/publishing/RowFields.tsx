import type {PrintedRow} from '@kushalam/domain/results/row';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Row from '../Row';
import TextField from '../TextField';

/** The fields of one printed row. */
export default function RowFields({
  control,
}: {
  control: Control<PrintedRow, unknown, PrintedRow>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="test"
        label={t('publishing.rows.test')}
        autoCorrect={false}
      />
      <Row align="flex-start">
        <View style={styles.half}>
          <TextField
            control={control}
            name="value"
            label={t('publishing.rows.value')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        </View>
        <View style={styles.half}>
          <TextField
            control={control}
            name="unit"
            label={t('publishing.rows.unit')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </View>
      </Row>
      <TextField
        control={control}
        name="range"
        label={t('publishing.rows.range')}
        hint={t('publishing.rows.rangeHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
