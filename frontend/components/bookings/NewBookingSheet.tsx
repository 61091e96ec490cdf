import {BOOKING_TYPES} from '@kushalam/domain/contract/bookings';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import IconBox from '../IconBox';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import {PARTS_BY_TYPE} from './partsByType';

interface NewBookingSheetProps {
  memberId: string | undefined;
  onClose: () => void;
}

export default function NewBookingSheet({
  memberId,
  onClose,
}: NewBookingSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet isVisible title={t('bookings.list.add')} onClose={onClose}>
      <ListGroup>
        {BOOKING_TYPES.map(type => (
          <ListRow
            key={type}
            leading={<IconBox icon={PARTS_BY_TYPE[type].icon} />}
            title={t(`bookings.types.${type}`)}
            onPress={() => {
              onClose();
              PARTS_BY_TYPE[type].startBooking(navigation, memberId);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
