import {getSlotWindow} from '@kushalam/domain/care/slots';
import {
  consultFieldsSchema,
  type ConsultFields,
} from '@kushalam/domain/contract/consults';
import type {ConsultantKind, Slot} from '@kushalam/domain/contract/providers';
import {getRecordTitle} from '@kushalam/domain/contract/records';
import {joinDetails} from '@kushalam/domain/text';
import {isAdult} from '@kushalam/domain/time';
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {Checkout, NewBooking} from '../../hooks/bookings/useCheckout';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useConsentedMembers, useSelectedMember} from '../../hooks/useMembers';
import {useNow} from '../../hooks/useNow';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {ConsultDefaults} from '../../utils/consults';
import PatientPicker from '../bookings/PatientPicker';
import type {PricedItem} from '../bookings/PriceList';
import ReviewSheet from '../bookings/ReviewSheet';
import Button from '../Button';
import DiscardGuard from '../DiscardGuard';
import DangerTextField from '../emergency/DangerTextField';
import ErrorMessage from '../ErrorMessage';
import IconLine from '../IconLine';
import Screen from '../Screen';
import SectionTitle from '../SectionTitle';
import AttachmentField from './AttachmentField';

const symptomsSchema = consultFieldsSchema.pick({symptoms: true});

interface ConsultCheckoutProps extends PropsWithChildren {
  title: string;
  defaults: ConsultDefaults | undefined;
  item: PricedItem;
  /** Absent for Consult Now. */
  appointment?: {slot: Slot; providerName: string};
  /** Present for Consult Now. */
  requestedKind?: ConsultantKind;
  checkout: Checkout;
  /** Replaces the review while the user has to answer it. */
  warning?: ReactNode;
}

/** The screen that books a consult: `children`, then patient, symptoms, records and payment. */
export default function ConsultCheckout({
  title,
  defaults = {},
  item,
  appointment,
  requestedKind,
  checkout,
  warning,
  children,
}: ConsultCheckoutProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const now = useNow();
  const homeMember = useSelectedMember();
  const [memberId, setMemberId] = useState(defaults.memberId ?? homeMember?.id);
  const member = useConsentedMembers().find(({id}) => id === memberId);
  const [chosenRecords, setChosenRecords] = useState(
    defaults.record ? [defaults.record] : [],
  );
  // One patient's records must never go with another's consult.
  const records = chosenRecords.filter(
    record => record.memberId === member?.id,
  );
  const [reviewedSymptoms, setReviewedSymptoms] = useState<string | null>(null);
  const form = useSchemaForm(symptomsSchema, {
    defaultValues: {symptoms: ''},
    onSubmit: ({symptoms}) => member && setReviewedSymptoms(symptoms),
  });
  const {isDirty, isSubmitted} = form.formState;

  function buildBooking(fields: ConsultFields): NewBooking {
    return appointment
      ? {...fields, type: 'consult', slotId: appointment.slot.id}
      : {...fields, type: 'consult_now', requestedKind};
  }

  return (
    <Screen
      title={title}
      subtitle={joinDetails([member?.name, format.money(item.pricePaise)])}
      footer={
        <>
          {isSubmitted && !member && (
            <ErrorMessage message={t('consults.checkout.missingPatient')} />
          )}
          <Button label={t('bookings.checkout.review')} onPress={form.submit} />
        </>
      }>
      {children}
      <SectionTitle title={t('bookings.checkout.who')} />
      <PatientPicker value={member?.id} onChange={setMemberId} />
      {member && !isAdult(member.dob, now) && (
        <IconLine
          icon="escalator-warning"
          text={t('consults.checkout.minor', {name: member.name})}
        />
      )}
      <SectionTitle title={t('consults.checkout.what')} />
      <DangerTextField
        control={form.control}
        name="symptoms"
        label={t('consults.checkout.symptoms')}
        hint={t('consults.checkout.symptomsHint')}
      />
      {member && (
        <AttachmentField
          memberId={member.id}
          value={records}
          onChange={setChosenRecords}
        />
      )}
      <DiscardGuard when={isDirty && !checkout.isSubmitting} />
      {member && reviewedSymptoms !== null && (
        <ReviewSheet
          booking={buildBooking({
            memberId: member.id,
            symptoms: reviewedSymptoms,
            recordIds: records.map(record => record.id),
          })}
          patientName={member.name}
          visit={{
            ...(appointment && getSlotWindow(appointment.slot)),
            notes: reviewedSymptoms,
          }}
          items={[item]}
          checkout={checkout}
          warning={warning}
          onClose={() => setReviewedSymptoms(null)}>
          {records.length > 0 && (
            <IconLine
              icon="attach-file"
              text={records
                .map(record => getRecordTitle(record, language))
                .join(', ')}
            />
          )}
          {appointment && (
            <IconLine icon="videocam" text={appointment.providerName} />
          )}
        </ReviewSheet>
      )}
    </Screen>
  );
}
