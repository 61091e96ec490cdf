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

/** Has no loading or error state: without cards it shows general prompts, which are more use in an emergency. */
export default function FamilyCards({
  initialMemberId,
}: FamilyCardsProps): ReactElement {
  const {t} = useTranslation();
  const cards = useEmergencyCards().data?.items ?? [];
  const homeMember = useSelectedMember();
  const [chosenMemberId, setChosenMemberId] = useState(initialMemberId);
  const card =
    cards.find(
      ({memberId}) => memberId === (chosenMemberId ?? homeMember?.id),
    ) ?? cards[0];

  if (!card) {
    return <CallPrompts />;
  }
  return (
    <>
      {cards.length > 1 && (
        <>
          <SectionTitle title={t('emergency.card.memberLabel')} />
          <ChoiceGroup
            layout="scroll"
            label={t('emergency.card.memberLabel')}
            value={card.memberId}
            onChange={setChosenMemberId}
            options={cards.map(({memberId, name, relation}) => ({
              value: memberId,
              label: relation === 'self' ? t('common.me') : name,
            }))}
          />
        </>
      )}
      <MemberCard key={card.memberId} card={card} />
    </>
  );
}
