import type {Member} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useActiveBookings, useBookings} from '../../hooks/bookings/useBookings';
import {selectNextVisit} from '../../utils/nextVisit';
import LargeText from '../LargeText';
import EasyCard from './EasyCard';

export default function EasyVisitCard({
  member,
}: {
  member: Member;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const navigation = useNavigation();
  const isLoaded = useBookings({}).data !== undefined;
  const visit = selectNextVisit(useActiveBookings(), member.id);
  if (!isLoaded) {
    return null;
  }

  return (
    <EasyCard
      icon="event"
      title={t('home.easy.nextVisit')}
      onPress={
        visit &&
        (() => navigation.navigate('BookingDetail', {bookingId: visit.id}))
      }>
      {visit ? (
        <>
          <LargeText variant="easyTitle">
            {format.window(visit).replace(', ', '\n')}
          </LargeText>
          <LargeText>
            {`${format.localize(visit.title)} · ${format.localize(visit.statusLabel)}`}
          </LargeText>
        </>
      ) : (
        <LargeText variant="headline">{t('home.easy.noVisit')}</LargeText>
      )}
    </EasyCard>
  );
}
