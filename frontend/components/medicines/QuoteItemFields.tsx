import type {QuoteRequest} from '@kushalam/domain/contract/pharmacy';
import {MAX_MEDICINE_COUNT} from '@kushalam/domain/contract/prescriptions';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EMPTY_LINE} from '../../hooks/medicines/useOrderForm';
import {
  createItemInput,
  type QuoteForm,
} from '../../hooks/medicines/useQuoteForm';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import LineCard from './LineCard';
import QuotePriceFields from './QuotePriceFields';

interface QuoteItemFieldsProps {
  form: QuoteForm;
  request: QuoteRequest;
}

/** The ordered medicines, then those that the pharmacy types from a shown prescription. */
export default function QuoteItemFields({
  form,
  request,
}: QuoteItemFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'items'});
  return (
    <>
      {fields.map(({id, name, quantity}, index) =>
        index < request.lines.length ? (
          <Card key={id} role="group" aria-label={name} tone="white">
            <View>
              <Text variant="heading" headingLevel={2}>
                {name}
              </Text>
              <Text color="muted">{quantity}</Text>
            </View>
            <QuotePriceFields form={form} index={index} />
          </Card>
        ) : (
          <LineCard
            key={id}
            control={control}
            index={index}
            namePath={`items.${index}.name`}
            quantityPath={`items.${index}.quantity`}
            onRemove={() => remove(index)}>
            <QuotePriceFields form={form} index={index} />
          </LineCard>
        ),
      )}
      {request.prescriptionFile && (
        <Button
          variant="secondary"
          icon="add"
          label={t('medicines.line.add')}
          disabled={fields.length >= MAX_MEDICINE_COUNT}
          onPress={() => append(createItemInput(EMPTY_LINE))}
        />
      )}
    </>
  );
}
