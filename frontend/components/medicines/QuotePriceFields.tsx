import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {QuoteForm} from '../../hooks/medicines/useQuoteForm';
import {useFormField} from '../../hooks/useFormField';
import ButtonRow from '../ButtonRow';
import Checkbox from '../Checkbox';
import TextField from '../TextField';

interface QuotePriceFieldsProps {
  form: QuoteForm;
  index: number;
}

/** The pharmacy's answer for one medicine. */
export default function QuotePriceFields({
  form: {control, clearErrors},
  index,
}: QuotePriceFieldsProps): ReactElement {
  const {t} = useTranslation();
  const pricePath = `items.${index}.price` as const;
  const stockField = useFormField(control, `items.${index}.isOutOfStock`);
  const prescriptionField = useFormField(
    control,
    `items.${index}.needsPrescription`,
  );
  const isInStock = stockField.value !== true;
  return (
    <>
      {isInStock && (
        <TextField
          control={control}
          name={pricePath}
          label={t('medicines.form.price')}
          inputMode="decimal"
        />
      )}
      <ButtonRow>
        <Checkbox
          label={t('medicines.quote.outOfStock')}
          isChecked={!isInStock}
          onChange={isChecked => {
            stockField.onChange(isChecked);
            clearErrors(pricePath);
          }}
        />
        {isInStock && (
          <Checkbox
            label={t('medicines.quote.prescriptionOnly')}
            isChecked={prescriptionField.value === true}
            onChange={prescriptionField.onChange}
          />
        )}
      </ButtonRow>
    </>
  );
}
