import {
  BOOKING_TYPES,
  type BookingType,
} from '@kushalam/domain/contract/bookings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ChoiceGroup from '../../components/ChoiceGroup';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListScreen from '../../components/ListScreen';
import MemberFilter from '../../components/MemberFilter';
import SectionTitle from '../../components/SectionTitle';
import Sheet from '../../components/Sheet';
import BookingCard from '../../components/bookings/BookingCard';
import NewBookingSheet from '../../components/bookings/NewBookingSheet';
import {useBookings} from '../../hooks/bookings/useBookings';
import type {TabProps} from '../../navigation/routes';

export default function BookingsScreen({
  route,
  navigation,
}: TabProps<'Bookings'>): ReactElement {
  const {t} = useTranslation();
  const memberId = route.params?.memberId;
  const [type, setType] = useState<BookingType>();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const [isNewBookingOpen, setIsNewBookingOpen] = useState(false);
  const query = useBookings({memberId, type});
  const {items} = query;

  return (
    <ListScreen
      title={t('bookings.list.title')}
      subtitle={t(`bookings.types.${type ?? 'all'}`)}
      actions={
        <>
          <IconButton
            variant="onDark"
            icon="filter-list"
            label={t('bookings.list.filter')}
            badgeCount={type ? 1 : 0}
            onPress={() => setIsTypeSheetOpen(true)}
          />
          <IconButton
            variant="onDark"
            icon="add"
            label={t('bookings.list.add')}
            onPress={() => setIsNewBookingOpen(true)}
          />
        </>
      }
      query={query}
      items={items}
      getKey={booking => booking.id}
      header={
        <MemberFilter
          value={memberId}
          onChange={id => navigation.setParams({memberId: id})}
        />
      }
      renderItem={(booking, index) => (
        <>
          {booking.group !== items[index - 1]?.group && (
            <SectionTitle title={t(`bookings.list.${booking.group}`)} />
          )}
          <BookingCard booking={booking} />
        </>
      )}
      empty={
        <EmptyState
          picture="bookings"
          title={t('bookings.list.emptyTitle')}
          message={t('bookings.list.emptyMessage')}
          actionLabel={t('bookings.list.emptyAction')}
          onAction={() => setIsNewBookingOpen(true)}
        />
      }>
      <Sheet
        isVisible={isTypeSheetOpen}
        title={t('bookings.list.filter')}
        onClose={() => setIsTypeSheetOpen(false)}>
        <ChoiceGroup
          layout="list"
          label={t('bookings.list.filter')}
          options={[undefined, ...BOOKING_TYPES].map(value => ({
            value,
            label: t(`bookings.types.${value ?? 'all'}`),
          }))}
          value={type}
          onChange={value => {
            setType(value);
            setIsTypeSheetOpen(false);
          }}
        />
      </Sheet>
      {isNewBookingOpen && (
        <NewBookingSheet
          memberId={memberId}
          onClose={() => setIsNewBookingOpen(false)}
        />
      )}
    </ListScreen>
  );
}
