import {hasConsent} from '@kushalam/domain/contract/family';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AbhaCardView from '../../components/abha/AbhaCardView';
import AbhaIdentifierForm from '../../components/abha/AbhaIdentifierForm';
import AbhaOtpForm, {type SentOtp} from '../../components/abha/AbhaOtpForm';
import UnlinkButton from '../../components/abha/UnlinkButton';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useAbhaCards} from '../../hooks/account/useAbhaCards';
import {useMember} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

function LinkSteps({memberId}: {memberId: string}): ReactElement {
  const [sentOtp, setSentOtp] = useState<SentOtp>();
  return sentOtp ? (
    <AbhaOtpForm
      memberId={memberId}
      sentOtp={sentOtp}
      onCancel={() => setSentOtp(undefined)}
    />
  ) : (
    <AbhaIdentifierForm memberId={memberId} onSent={setSentOtp} />
  );
}

export default function AbhaScreen({route}: ScreenProps<'Abha'>): ReactElement {
  const {t} = useTranslation();
  const {memberId} = route.params;
  const member = useMember(memberId);
  const cards = useAbhaCards();
  const card = cards.data?.items.find(item => item.memberId === memberId);

  function renderContent(): ReactElement {
    if (!member || !hasConsent(member)) {
      return <EmptyState picture="shield" title={t('abha.consentNeeded')} />;
    }
    return card ? (
      <>
        <AbhaCardView card={card} member={member} />
        <UnlinkButton memberId={memberId} />
      </>
    ) : (
      <LinkSteps memberId={memberId} />
    );
  }

  return (
    <Screen title={t('abha.title')} subtitle={member?.name} query={cards}>
      <QueryView query={cards}>{renderContent}</QueryView>
    </Screen>
  );
}
