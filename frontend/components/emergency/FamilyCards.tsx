import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEmergencyCards} from '../../hooks/emergency/useEmergencyCards';
import {useSelectedMember} from '../../hooks/useMembers';
import ChoiceGroup from '../ChoiceGroup';
import SectionTitle from '../SectionTitle';
import CallPrompts from './CallPrompts';
import MemberCard from './MemberCard';

interface FamilyCardsProps {
  /** The default is the member selected on Home. */
  initialMemberId?: string;
}

/** Has no loading or error state: without the member's card it shows general prompts, which are more use in an emergency. */
export default function FamilyCards({
  initialMemberId,
}: FamilyCardsProps): ReactElement {
  const {t} = useTranslation();
  const cards = useEmergencyCards().data?.items ?? [];
  const homeMember = useSelectedMember();
  const [chosenMemberId, setChosenMemberId] = useState(initialMemberId);
  const shownMemberId = chosenMemberId ?? homeMember?.id ?? cards[0]?.memberId;
  const card = cards.find(({memberId}) => memberId === shownMemberId);

  return (
    <>
      {cards.some(other => other !== card) && (
        <>
          <SectionTitle title={t('emergency.card.memberLabel')} />
          <ChoiceGroup
            layout="scroll"
            label={t('emergency.card.memberLabel')}
            value={shownMemberId}
            onChange={setChosenMemberId}
            options={cards.map(({memberId, name, relation}) => ({
              value: memberId,
              label: relation === 'self' ? t('common.me') : name,
            }))}
          />
        </>
      )}
      {card ? <MemberCard key={card.memberId} card={card} /> : <CallPrompts />}
    </>
  );
}
