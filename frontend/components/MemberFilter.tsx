import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConsentedMembers} from '../hooks/useMembers';
import ChoiceGroup from './ChoiceGroup';

interface MemberFilterProps {
  /** Undefined selects the whole family. */
  value: string | undefined;
  onChange: (memberId: string | undefined) => void;
}

export default function MemberFilter({
  value,
  onChange,
}: MemberFilterProps): ReactElement | null {
  const {t} = useTranslation();
  const members = useConsentedMembers();
  const hasLostConsent =
    value !== undefined &&
    members.length > 0 &&
    !members.some(member => member.id === value);

  useEffect(() => {
    if (hasLostConsent) {
      onChange(undefined);
    }
  }, [hasLostConsent, onChange]);

  if (members.length < 2) {
    return null;
  }
  return (
    <ChoiceGroup
      layout="scroll"
      label={t('family.filterLabel')}
      value={value}
      onChange={onChange}
      options={[
        {value: undefined, label: t('common.everyone')},
        ...members.map(({id, name, relation}) => ({
          value: id,
          label: relation === 'self' ? t('common.me') : name,
        })),
      ]}
    />
  );
}
