import {formatAbhaNumber} from '@kushalam/domain/abha';
import {hasConsent, type Member} from '@kushalam/domain/contract/family';
import {formatPhone} from '@kushalam/domain/phone';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {LANGUAGE_NAMES} from '../../locales';
import {tones} from '../../theme';
import {getConsentStatus} from '../../utils/consentStatus';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Text from '../Text';
import ConsentActions from './ConsentActions';
import ConsentsRow from './ConsentsRow';
import RemoveMemberSheet from './RemoveMemberSheet';

export default function MemberDetails({
  member,
}: {
  member: Member;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isRemoving, setIsRemoving] = useState(false);
  const abhaLabel = member.abhaNumber
    ? formatAbhaNumber(member.abhaNumber)
    : member.abhaAddress;
  const status = getConsentStatus(member);
  const isConsented = hasConsent(member);
  const tone = isConsented ? 'sage' : 'amber';

  return (
    <>
      <Card tone={tone}>
        <Text variant="title" color={tones[tone].foreground} headingLevel={2}>
          {t(`family.status.${status}`)}
        </Text>
        <Text>{t(`family.explanation.${status}`, {name: member.name})}</Text>
      </Card>
      {(!isConsented || status === 'grantedInPerson') && (
        <ConsentActions member={member} />
      )}
      {isConsented && (
        <ListGroup>
          <ListRow
            icon="medical-information"
            title={t('family.member.emergencyCard')}
            subtitle={t('family.member.emergencyCardHint')}
            onPress={() =>
              navigation.navigate('Emergency', {memberId: member.id})
            }
          />
          <ListRow
            icon="qr-code-2"
            title={t('abha.title')}
            subtitle={abhaLabel ?? t('abha.notLinked')}
            onPress={() => navigation.navigate('Abha', {memberId: member.id})}
          />
          {status === 'self' && <ConsentsRow />}
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon="cake"
          title={format.date(member.dob)}
          subtitle={t('common.fields.dob')}
        />
        {member.phone ? (
          <ListRow
            icon="smartphone"
            title={formatPhone(member.phone)}
            subtitle={t('common.fields.phone')}
          />
        ) : null}
        <ListRow
          icon="translate"
          title={LANGUAGE_NAMES[member.language]}
          subtitle={t('common.fields.language')}
        />
      </ListGroup>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="edit"
          label={t('family.edit.title')}
          onPress={() =>
            navigation.navigate('EditMember', {memberId: member.id})
          }
        />
        {status !== 'self' && (
          <Button
            variant="secondary"
            icon="person-remove"
            label={t('family.remove.confirm')}
            aria-label={t('family.remove.action')}
            onPress={() => setIsRemoving(true)}
          />
        )}
      </ButtonRow>
      {isRemoving && (
        <RemoveMemberSheet
          member={member}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
