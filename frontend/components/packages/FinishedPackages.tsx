import type {PackageCredit} from '@kushalam/domain/contract/packages';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import IconButton from '../IconButton';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

/** The spent and expired packages, with their receipts. */
export default function FinishedPackages({
  credits,
}: {
  credits: PackageCredit[];
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  if (credits.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('packages.finished')} />
      <ListGroup>
        {credits.map(({id, name, remaining, expiresAt, receiptRecordId}) => (
          <ListRow
            key={id}
            title={format.localize(name)}
            subtitle={
              remaining === 0
                ? t('packages.spent')
                : t('packages.expired', {
                    date: format.date(expiresAt),
                    remaining,
                  })
            }
            trailing={
              receiptRecordId ? (
                <IconButton
                  variant="mist"
                  icon="receipt-long"
                  label={t('bookings.detail.receipt')}
                  onPress={() =>
                    navigation.navigate('RecordDetail', {
                      recordId: receiptRecordId,
                    })
                  }
                />
              ) : null
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
