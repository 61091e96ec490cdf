import {MAX_MEDICINE_COUNT} from '@kushalam/domain/contract/prescriptions';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EMPTY_LINE, type OrderForm} from '../../hooks/medicines/useOrderForm';
import Button from '../Button';
import LineCard from './LineCard';

export default function OrderLineFields({
  control,
}: Pick<OrderForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  return (
    <>
      {fields.map((line, index) => (
        <LineCard
          key={line.id}
          control={control}
          index={index}
          namePath={`lines.${index}.name`}
          quantityPath={`lines.${index}.quantity`}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        isCompact
        variant="link"
        icon="add"
        label={t('medicines.line.add')}
        disabled={fields.length >= MAX_MEDICINE_COUNT}
        onPress={() => append(EMPTY_LINE)}
      />
    </>
  );
}
