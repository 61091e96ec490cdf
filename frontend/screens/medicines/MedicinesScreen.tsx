import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import ErrorMessage from '../../components/ErrorMessage';
import ErrorText from '../../components/ErrorText';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import AddressPicker from '../../components/bookings/AddressPicker';
import PatientPicker from '../../components/bookings/PatientPicker';
import DangerTextField from '../../components/emergency/DangerTextField';
import FormErrorSummary from '../../components/medicines/FormErrorSummary';
import OrderLineFields from '../../components/medicines/OrderLineFields';
import PrescriptionField from '../../components/medicines/PrescriptionField';
import {useOrderForm} from '../../hooks/medicines/useOrderForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../navigation/routes';

export default function MedicinesScreen({
  route,
}: ScreenProps<'Medicines'>): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const {form, draft, prescription} = useOrderForm(
    route.params ?? {},
    booking =>
      closeScreen({name: 'BookingDetail', params: {bookingId: booking.id}}),
  );
  const {member, address} = draft;
  const {errors, isSubmitted, isDirty} = form.formState;

  return (
    <Screen
      title={t('medicines.order.title')}
      subtitle={member?.name}
      footer={
        <>
          <FormErrorSummary errors={errors} arrayError={errors.lines} />
          {isSubmitted && !member && (
            <ErrorMessage message={t('medicines.order.missingPatient')} />
          )}
          {isSubmitted && !address && (
            <ErrorMessage message={t('medicines.order.missingAddress')} />
          )}
          <ErrorText error={form.submitError} />
          <Button
            label={t('medicines.order.submit')}
            disabled={prescription.record && !prescription.query.data}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }>
      <SectionTitle title={t('bookings.checkout.who')} />
      <PatientPicker value={member?.id} onChange={draft.selectMember} />
      <SectionTitle title={t('medicines.order.which')} />
      {member && (
        <PrescriptionField memberId={member.id} choice={prescription} />
      )}
      {!prescription.record && (
        <Text variant="small" color="muted" align="center">
          {t('medicines.order.orType')}
        </Text>
      )}
      <OrderLineFields control={form.control} />
      <SectionTitle title={t('medicines.order.where')} />
      <QueryView query={draft.addresses}>
        {({items}) => (
          <AddressPicker
            addresses={items}
            value={address?.id}
            onChange={draft.selectAddress}
          />
        )}
      </QueryView>
      <DangerTextField
        control={form.control}
        name="notes"
        label={t('medicines.order.notes')}
      />
      <Text variant="small" color="muted">
        {t('medicines.order.terms')}
      </Text>
      <DiscardGuard when={isDirty} />
    </Screen>
  );
}
