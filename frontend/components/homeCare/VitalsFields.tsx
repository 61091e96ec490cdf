import {convertFahrenheit, type VitalField} from '@kushalam/domain/care/vitals';
import {typedNumberSchema} from '@kushalam/domain/contract/typedNumber';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import type {VitalsForm} from '../../hooks/homeCare/useVitalsForm';
import Button from '../Button';
import Callout from '../Callout';
import Row from '../Row';
import TextField from '../TextField';

const FIELD_ROWS: VitalField[][] = [
  ['bpSys', 'bpDia'],
  ['pulse', 'spo2'],
  ['tempC', 'sugarMgdl'],
];
const MIN_FIELD_WIDTH = 130;

export default function VitalsFields({
  form: {control, setValue},
}: {
  form: VitalsForm;
}): ReactElement {
  const {t} = useTranslation();
  const {useFontScale} = useDevice();
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  const temperature = typedNumberSchema.safeParse(
    useWatch({control, name: 'tempC'}),
  ).data;
  const celsius = temperature ? convertFahrenheit(temperature) : null;

  return (
    <>
      {FIELD_ROWS.map((names, index) => (
        <Row key={index} wrap align="flex-start">
          {names.map(name => (
            <View key={name} style={[styles.field, {flexBasis}]}>
              <TextField
                control={control}
                name={name}
                label={t(`homeCare.vitals.labels.${name}`)}
                hint={t(`homeCare.vitals.units.${name}`)}
                inputMode={name === 'tempC' ? 'decimal' : 'numeric'}
              />
            </View>
          ))}
        </Row>
      ))}
      {celsius !== null && (
        <Callout
          icon="thermostat"
          title={t('homeCare.vitals.conversion', {
            fahrenheit: temperature,
            celsius,
          })}>
          <Button
            variant="white"
            label={t('homeCare.vitals.useCelsius', {celsius})}
            onPress={() =>
              setValue('tempC', String(celsius), {shouldValidate: true})
            }
          />
        </Callout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1},
});
