import {formatAddress, type Address} from '@kushalam/domain/contract/addresses';
import type {Member} from '@kushalam/domain/contract/family';
import {createTextSchema} from '@kushalam/domain/contract/fields';
import {
  MAX_NOTES_LENGTH,
  type Availability,
  type VisitWindow,
} from '@kushalam/domain/contract/labs';
import type {LocalizedText} from '@kushalam/domain/language';
import {sumPrices} from '@kushalam/domain/money';
import {joinDetails} from '@kushalam/domain/text';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import type {Checkout, NewBooking} from '../../hooks/bookings/useCheckout';
import type {VisitDraft} from '../../hooks/bookings/useVisitDraft';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {findWindow} from '../../utils/bookings';
import Button from '../Button';
import DiscardGuard from '../DiscardGuard';
import ErrorMessage from '../ErrorMessage';
import QueryView, {type QueryStatus} from '../QueryView';
import Screen from '../Screen';
import SectionTitle from '../SectionTitle';
import DangerTextField from '../emergency/DangerTextField';
import AddressPicker from './AddressPicker';
import PatientPicker from './PatientPicker';
import type {PricedItem} from './PriceList';
import ReviewSheet from './ReviewSheet';
import WindowSection from './WindowSection';

const notesSchema = z.object({notes: createTextSchema(MAX_NOTES_LENGTH)});

interface Visit {
  member: Member;
  address: Address;
  window: VisitWindow;
  notes: string;
}

interface VisitCheckoutProps {
  title: string;
  draft: VisitDraft;
  /** The windows for the draft's address. */
  availability: QueryStatus<Availability>;
  items: PricedItem[];
  preparation: LocalizedText[];
  checkout: Checkout;
  /** Replaces the review while the user has to answer it. */
  warning?: ReactNode;
  buildBooking: (visit: Visit) => NewBooking;
}

/** The screen that books any visit to an address: patient, address, window, notes and payment. */
export default function VisitCheckout({
  title,
  draft,
  availability,
  items,
  preparation,
  checkout,
  warning,
  buildBooking,
}: VisitCheckoutProps): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const [startsAt, setStartsAt] = useState<string>();
  const [reviewedVisit, setReviewedVisit] = useState<Visit | null>(null);
  const {member, address} = draft;
  const window = findWindow(availability.data, startsAt);
  const form = useSchemaForm(notesSchema, {
    defaultValues: {notes: ''},
    onSubmit({notes}) {
      if (member && address && window) {
        setReviewedVisit({member, address, window, notes});
      }
    },
  });
  const {isDirty, isSubmitted} = form.formState;

  function describeMissingChoice(): string | null {
    if (!member) {
      return t('bookings.checkout.missing.patient');
    }

    if (availability.data?.isCovered === false) {
      return t('bookings.checkout.missing.coverage');
    }
    return window ? null : t('bookings.checkout.missing.window');
  }

  const missingChoice = isSubmitted ? describeMissingChoice() : null;
  return (
    <Screen
      title={title}
      subtitle={joinDetails([member?.name, format.money(sumPrices(items))])}
      footer={
        address && (
          <>
            {missingChoice ? <ErrorMessage message={missingChoice} /> : null}
            <Button
              label={t('bookings.checkout.review')}
              onPress={form.submit}
            />
          </>
        )
      }>
      <SectionTitle title={t('bookings.checkout.who')} />
      <PatientPicker value={member?.id} onChange={draft.selectMember} />
      <SectionTitle title={t('bookings.checkout.where')} />
      <QueryView query={draft.addresses}>
        {addresses => (
          <AddressPicker
            addresses={addresses.items}
            value={address?.id}
            onChange={draft.selectAddress}
          />
        )}
      </QueryView>
      {address && (
        <>
          <WindowSection
            query={availability}
            value={startsAt}
            onChange={setStartsAt}
            preparation={preparation}
          />
          <DangerTextField
            control={form.control}
            name="notes"
            label={t('bookings.checkout.notes')}
            hint={t('bookings.checkout.notesHint')}
          />
          <DiscardGuard when={isDirty && !checkout.isSubmitting} />
        </>
      )}
      {reviewedVisit && (
        <ReviewSheet
          booking={buildBooking(reviewedVisit)}
          patientName={reviewedVisit.member.name}
          visit={{
            ...reviewedVisit.window,
            address: formatAddress(reviewedVisit.address),
            landmark: reviewedVisit.address.landmark,
            notes: reviewedVisit.notes,
          }}
          items={items}
          checkout={checkout}
          warning={warning}
          onClose={() => setReviewedVisit(null)}
        />
      )}
    </Screen>
  );
}
