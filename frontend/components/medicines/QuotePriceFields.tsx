import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {QuoteForm} from '../../hooks/medicines/useQuoteForm';
import {useFormField} from '../../hooks/useFormField';
import {spacing} from '../../theme';
import Chip from '../Chip';
import Row from '../Row';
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
  const needsPrescription = prescriptionField.value === true;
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
      <Row wrap gap={spacing.sm}>
        <Chip
          icon={isInStock ? undefined : 'check'}
          label={t('medicines.quote.outOfStock')}
          isSelected={!isInStock}
          onPress={() => {
            stockField.onChange(isInStock);
            clearErrors(pricePath);
          }}
        />
        {isInStock && (
          <Chip
            icon={needsPrescription ? 'check' : undefined}
            label={t('medicines.quote.prescriptionOnly')}
            isSelected={needsPrescription}
            onPress={() => prescriptionField.onChange(!needsPrescription)}
          />
        )}
      </Row>
    </>
  );
}
