import type {EmergencyCard} from '@kushalam/domain/contract/emergency';
import {parseMobileNumber} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import Button from '../Button';
import Callout from '../Callout';
import ListGroup from '../ListGroup';
import SectionTitle from '../SectionTitle';
import ContactRow from './ContactRow';

interface NearbyContactsProps {
  card: EmergencyCard;
  /** The card as text. */
  message: string;
  /** True if the caller's emergency number may not reach the member's area. */
  isElsewhere: boolean;
  onAddContact: () => void;
}

export default function NearbyContacts({
  card,
  message,
  isElsewhere,
  onAddContact,
}: NearbyContactsProps): ReactElement {
  const {t} = useTranslation();
  const {number} = useCallerCountry();
  const {name, contacts, hospitalName, hospitalPhone} = card;
  const ownPhone = isElsewhere ? card.phone : null;
  const hasNumbers = !!ownPhone || contacts.length > 0 || hospitalPhone !== '';

  return (
    <>
      {isElsewhere && (
        <Callout
          icon="wrong-location"
          title={t(
            card.livesElsewhere
              ? 'emergency.nearby.elsewhereTitle'
              : 'emergency.nearby.abroadTitle',
            {name},
          )}
          message={t('emergency.nearby.elsewhereMessage', {number})}
        />
      )}
      {!isElsewhere && hasNumbers && (
        <SectionTitle title={t('emergency.nearby.title')} />
      )}
      {hasNumbers && (
        <ListGroup>
          {ownPhone ? <ContactRow name={name} phone={ownPhone} /> : null}
          {contacts.map((contact, index) => (
            <ContactRow
              key={index}
              {...contact}
              message={parseMobileNumber(contact.phone) ? message : undefined}
            />
          ))}
          {hospitalPhone ? (
            <ContactRow name={hospitalName} phone={hospitalPhone} />
          ) : null}
        </ListGroup>
      )}
      {card.livesElsewhere && contacts.length === 0 && (
        <Button
          variant="secondary"
          icon="person-add"
          label={t('emergency.nearby.add')}
          onPress={onAddContact}
        />
      )}
    </>
  );
}
