import {createRequiredTextSchema} from '@kushalam/domain/contract/fields';
import {
  newQuoteSchema,
  quoteItemSchema,
  type OrderLine,
} from '@kushalam/domain/contract/pharmacy';
import {parseRupees} from '@kushalam/domain/parseRupees';
import {z} from 'zod';
import {useSchemaForm, type SchemaForm} from '../useSchemaForm';

/** Accepts rupees as typed and outputs paise. */
const typedRupeesSchema = createRequiredTextSchema(14)
  .transform(parseRupees)
  .pipe(z.number('not_a_number'));

const itemInputSchema = z.object({
  name: z.string(),
  quantity: z.string(),
  price: z.string(),
  isOutOfStock: z.boolean(),
  needsPrescription: z.boolean(),
});

const itemSchema = itemInputSchema
  .transform(({isOutOfStock, price, ...item}) => ({
    ...item,
    price: isOutOfStock ? null : price,
  }))
  .pipe(
    quoteItemSchema.omit({pricePaise: true}).extend({
      price: typedRupeesSchema
        .nullable()
        .pipe(quoteItemSchema.shape.pricePaise),
    }),
  )
  .transform(({price, ...item}) => ({...item, pricePaise: price}));

const quoteFormSchema = z
  .object({
    items: z.array(itemSchema).pipe(newQuoteSchema.shape.items),
    deliveryFee: typedRupeesSchema.pipe(newQuoteSchema.shape.deliveryFeePaise),
  })
  .transform(({items, deliveryFee}) => ({
    items,
    deliveryFeePaise: deliveryFee,
  }));

export type QuoteTerms = z.output<typeof quoteFormSchema>;
export type QuoteForm = SchemaForm<z.input<typeof quoteFormSchema>, QuoteTerms>;

export function createItemInput(
  line: OrderLine,
): z.input<typeof itemInputSchema> {
  return {...line, price: '', isOutOfStock: false, needsPrescription: false};
}

export function useQuoteForm(
  lines: OrderLine[],
  onSubmit: (terms: QuoteTerms) => void,
): QuoteForm {
  return useSchemaForm(quoteFormSchema, {
    defaultValues: {items: lines.map(createItemInput), deliveryFee: ''},
    onSubmit,
  });
}
