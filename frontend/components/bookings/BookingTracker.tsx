import type {Booking} from '@kushalam/domain/contract/bookings';
import {findDangerSigns} from '@kushalam/domain/emergency/findDangerSigns';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useIsOffline} from '../../hooks/useIsOffline';
import {
  filterActions,
  isBeforeVisit,
  RESCHEDULE_ACTIONS,
  type CancelAction,
  type RescheduleAction,
} from '../../utils/bookings';
import {useShownRecord} from '../../hooks/useShownRecord';
import Button, {type ButtonProps} from '../Button';
import ButtonRow from '../ButtonRow';
import Text from '../Text';
import DangerCard from '../emergency/DangerCard';
import BookingShortcuts from './BookingShortcuts';
import CancelSheet from './CancelSheet';
import {PARTS_BY_TYPE} from './partsByType';
import PaymentDue from './PaymentDue';
import PaymentPending from './PaymentPending';
import PreparationCard from './PreparationCard';
import ProviderContactCard from './ProviderContactCard';
import StatusCard from './StatusCard';
import Timeline from './Timeline';
import VisitDetailsCard from './VisitDetailsCard';

const REMEDY_ACTIONS = [
  'recollect',
  'new_window',
  'change_provider',
  'refund',
] as const;
const CHANGE_ACTIONS = ['reschedule', 'cancel'] as const;

interface BookingTrackerProps {
  booking: Booking;
  onPaymentSettled: () => unknown;
}

export default function BookingTracker({
  booking,
  onPaymentSettled,
}: BookingTrackerProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [cancelAction, setCancelAction] = useState<CancelAction | null>(null);
  const {actions, payment, recordId, type, isPayerView} = booking;
  const {
    AlertSection,
    StatusSection,
    isPaymentBlocked,
    BookingSection,
    ProviderCard = ProviderContactCard,
    DetailsCard = VisitDetailsCard,
  } = PARTS_BY_TYPE[type];
  const isWindowFixed =
    booking.startsAt !== null &&
    booking.status !== 'created' &&
    isBeforeVisit(booking) &&
    filterActions(actions, RESCHEDULE_ACTIONS).length === 0;

  useShownRecord(recordId);

  function openRecord(id: string): void {
    navigation.navigate('RecordDetail', {recordId: id});
  }

  function renderAction(
    action: RescheduleAction | CancelAction,
    variant: ButtonProps['variant'],
  ): ReactElement {
    return (
      <Button
        key={action}
        variant={variant}
        label={t(`bookings.actions.${action}`)}
        disabled={isOffline}
        onPress={() =>
          action === 'cancel' || action === 'refund'
            ? setCancelAction(action)
            : navigation.navigate('Reschedule', {bookingId: booking.id, action})
        }
      />
    );
  }

  return (
    <>
      {AlertSection && !isPayerView && <AlertSection details={booking} />}
      <StatusCard
        tracking={booking}
        headline={format.localize(booking.headline)}>
        {StatusSection && !isPayerView && <StatusSection booking={booking} />}
        {actions.includes('pay') && !isPaymentBlocked?.(booking) && (
          <>
            <DangerCard signs={findDangerSigns(booking.notes ?? '')} />
            <PaymentDue key={payment?.id} booking={booking} />
          </>
        )}
        {booking.status === 'created' && payment?.state === 'pending' && (
          <PaymentPending payment={payment} onSettled={onPaymentSettled} />
        )}
        {recordId ? (
          <Button
            icon="description"
            label={t(`bookings.byType.${type}.openRecord`)}
            onPress={() => openRecord(recordId)}
          />
        ) : null}
        {filterActions(actions, REMEDY_ACTIONS).map((action, index) =>
          renderAction(action, index === 0 && !recordId ? 'primary' : 'white'),
        )}
      </StatusCard>
      {BookingSection && !isPayerView && <BookingSection booking={booking} />}
      {isBeforeVisit(booking) && (
        <PreparationCard preparation={booking.preparation} />
      )}
      <Timeline tracking={booking} onOpenRecord={openRecord} />
      <ProviderCard booking={booking} />
      <BookingShortcuts booking={booking} />
      {!isPayerView && <DetailsCard details={booking} />}
      <ButtonRow>
        {filterActions(actions, CHANGE_ACTIONS).map(action =>
          renderAction(action, 'secondary'),
        )}
      </ButtonRow>
      {isWindowFixed && (
        <Text variant="small" color="muted" align="center">
          {t('bookings.reschedule.tooLate')}
        </Text>
      )}
      {cancelAction && (
        <CancelSheet
          booking={booking}
          action={cancelAction}
          onClose={() => setCancelAction(null)}
        />
      )}
    </>
  );
}
