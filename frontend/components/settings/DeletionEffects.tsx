import type {DeletionPreview} from '@kushalam/domain/contract/account';
import {toIndiaDate} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import Callout from '../Callout';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import SectionTitle from '../SectionTitle';

export default function DeletionEffects({
  preview,
}: {
  preview: DeletionPreview;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {cancellations, relatives, managerNames, unusedCreditCount} = preview;
  const date = format.date(toIndiaDate(preview.deletionDueAt));

  return (
    <>
      <Callout
        tone="mint"
        icon="undo"
        title={t('account.deletion.undoTitle')}
        message={t('account.deletion.undoMessage', {date})}
      />
      <SectionTitle title={t('account.deletion.now')} />
      <ListGroup>
        <ListRow
          icon="logout"
          title={t('account.deletion.signedOut')}
          subtitle={t('account.deletion.linksEnd')}
        />
        {managerNames.length > 0 && (
          <ListRow
            icon="visibility-off"
            title={managerNames.join(', ')}
            subtitle={t('account.deletion.managersLoseAccess')}
          />
        )}
        {cancellations.map(booking => (
          <ListRow
            key={booking.bookingId}
            icon="event-busy"
            title={`${format.localize(booking.title)} · ${booking.patientName}`}
            subtitle={
              booking.paidPaise > 0
                ? t('account.deletion.cancelledWithRefund', {
                    refund: format.money(booking.refundPaise),
                    paid: format.money(booking.paidPaise),
                  })
                : t('account.deletion.cancelled')
            }
          />
        ))}
      </ListGroup>
      <SectionTitle title={t('account.deletion.later', {date})} />
      <ListGroup>
        <ListRow
          icon="delete-outline"
          title={t('account.deletion.ownData')}
          subtitle={t('account.deletion.ledger')}
        />
        {relatives.map(({id, name, keepsRecords}) => {
          const outcome = keepsRecords ? 'kept' : 'deleted';
          return (
            <ListRow
              key={id}
              icon={keepsRecords ? 'verified-user' : 'delete-outline'}
              title={t(`account.deletion.${outcome}Title`, {name})}
              subtitle={t(`account.deletion.${outcome}Reason`)}
            />
          );
        })}
        {unusedCreditCount > 0 && (
          <ListRow
            icon="card-membership"
            title={t('account.deletion.credits', {count: unusedCreditCount})}
          />
        )}
      </ListGroup>
    </>
  );
}
