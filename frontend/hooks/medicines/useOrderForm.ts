import {toOrderLine} from '@kushalam/domain/care/medicineOrders';
import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {
  newMedicineOrderSchema,
  orderLineSchema,
  type OrderLine,
} from '@kushalam/domain/contract/pharmacy';
import {normalizeText} from '@kushalam/domain/text';
import {z} from 'zod';
import {ApiError} from '../../utils/apiError';
import type {OrderDefaults} from '../../utils/medicineOrders';
import {useVisitDraft, type VisitDraft} from '../bookings/useVisitDraft';
import {useApiMutation} from '../useApiMutation';
import {useSchemaForm, type SchemaForm} from '../useSchemaForm';
import {
  usePrescriptionChoice,
  type PrescriptionChoice,
} from './usePrescriptionChoice';

export const EMPTY_LINE: OrderLine = {name: '', quantity: ''};

/** A line that is left wholly blank gives null. */
const typedLineSchema = z
  .object({name: z.string(), quantity: z.string()})
  .transform(line => (normalizeText(line.name + line.quantity) ? line : null))
  .pipe(orderLineSchema.nullable());

const orderFormSchema = z.object({
  lines: z.array(typedLineSchema),
  notes: newMedicineOrderSchema.shape.notes,
});

export type OrderForm = SchemaForm<
  z.input<typeof orderFormSchema>,
  z.output<typeof orderFormSchema>
>;

export function useOrderForm(
  defaults: OrderDefaults,
  onCreated: (booking: Booking) => void,
): {
  form: OrderForm;
  draft: VisitDraft;
  prescription: PrescriptionChoice;
} {
  const draft = useVisitDraft(defaults);
  const {member, address} = draft;
  const prescription = usePrescriptionChoice(member?.id, defaults);
  const creation = useApiMutation(bookingRoutes.createBooking, {
    onSuccess: onCreated,
  });
  const form = useSchemaForm(orderFormSchema, {
    defaultValues: {
      lines: defaults.lines ?? (defaults.prescription ? [] : [EMPTY_LINE]),
      notes: '',
    },
    async onSubmit({lines: typedLines, notes}) {
      if (!member || !address) {
        return;
      }
      const lines = [
        ...prescription.options
          .filter(option => option.isIncluded)
          .map(option => toOrderLine(option.medicine))
          // A repeated order already has the prescription's lines as typed ones.
          .filter(
            ({name, quantity}) =>
              !typedLines.some(
                line => line?.name === name && line.quantity === quantity,
              ),
          ),
        ...typedLines.filter(line => line !== null),
      ];
      // The server reads an empty `lines` as the whole prescription, unticked medicines included.
      if (lines.length === 0 && !prescription.isShown) {
        throw new ApiError({status: 422, code: 'order_empty', title: ''});
      }
      await creation.mutateAsync({
        body: {
          type: 'medicine',
          memberId: member.id,
          addressId: address.id,
          lines,
          prescriptionRecordId: prescription.record?.id,
          showPrescription: prescription.isShown,
          notes,
        },
      });
    },
  });

  return {
    form,
    draft: {
      ...draft,
      selectMember(memberId) {
        if (memberId !== member?.id) {
          prescription.selectRecord(undefined);
        }
        draft.selectMember(memberId);
      },
    },
    prescription: {
      ...prescription,
      selectRecord(record) {
        prescription.selectRecord(record);
        form.clearSubmitError();
        form.setValue(
          'lines',
          form
            .getValues('lines')
            .filter(({name, quantity}) => name || quantity),
        );
      },
    },
  };
}
