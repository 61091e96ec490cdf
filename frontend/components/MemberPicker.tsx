import {hasConsent} from '@kushalam/domain/contract/family';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../hooks/useFormat';
import {useMembers} from '../hooks/useMembers';
import {getConsentStatus} from '../utils/consentStatus';
import ChoiceGroup from './ChoiceGroup';
import QueryView from './QueryView';

interface MemberPickerProps {
  value: string | null | undefined;
  onChange: (memberId: string) => void;
}

/** Chooses a patient. A member without consent is listed, disabled, with the reason. */
export default function MemberPicker(props: MemberPickerProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <QueryView query={useMembers()}>
      {({items}) => (
        <ChoiceGroup
          {...props}
          layout="list"
          label={t('family.pickerLabel')}
          options={items.map(member => ({
            value: member.id,
            label: member.name,
            description: hasConsent(member)
              ? format.memberSummary(member)
              : t(`family.status.${getConsentStatus(member)}`),
            disabled: !hasConsent(member),
          }))}
        />
      )}
    </QueryView>
  );
}
