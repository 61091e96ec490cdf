import {familyRoutes} from '@kushalam/domain/contract/family';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import ErrorMessage from '../../components/ErrorMessage';
import PermissionList from '../../components/family/PermissionList';
import LargeText from '../../components/LargeText';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useMember} from '../../hooks/useMembers';
import {useScreenExit} from '../../hooks/useScreenExit';
import {useUser} from '../../hooks/useSession';
import {getLanguage, LANGUAGE_OPTIONS} from '../../locales';
import type {ScreenProps} from '../../navigation/routes';
import {getErrorMessage} from '../../utils/apiError';

/** Read by the member on the account holder's phone, so it is in the member's language. */
export default function InPersonConsentScreen({
  route,
  navigation,
}: ScreenProps<'InPersonConsent'>): ReactElement {
  const {memberId} = route.params;
  const member = useMember(memberId);
  const names = {name: member?.name, manager: useUser()?.name};
  const [language, setLanguage] = useState(member?.language ?? getLanguage());
  // Fixed on opening, so that the question cannot reverse while it is being answered.
  const [isWithdrawal] = useState(member?.consent === 'granted');
  const {t} = useTranslation(undefined, {lng: language});
  const {closeScreen} = useScreenExit();
  const record = useApiMutation(familyRoutes.recordInPersonConsent, {
    onSuccess: () => closeScreen(),
  });
  const pendingAnswer = record.isPending ? record.variables.body.agreed : null;

  function recordAnswer(agreed: boolean): void {
    record.mutate({params: {id: memberId}, body: {agreed}});
  }

  return (
    <Screen title={t('family.inPerson.title')} subtitle={member?.name}>
      <ChoiceGroup
        label={t('common.fields.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <Card tone="sage">
        <LargeText variant="headline" headingLevel={2}>
          {t(
            `family.inPerson.${isWithdrawal ? 'withdrawQuestion' : 'question'}`,
            names,
          )}
        </LargeText>
        <PermissionList language={language} />
      </Card>
      <Text>{t('family.inPerson.note')}</Text>

      {record.error && (
        <ErrorMessage message={getErrorMessage(record.error, language)} />
      )}
      {!isWithdrawal && (
        <Button
          label={t('family.inPerson.agree')}
          isLoading={pendingAnswer === true}
          disabled={record.isPending}
          onPress={() => recordAnswer(true)}
        />
      )}
      <Button
        variant={isWithdrawal ? 'primary' : 'secondary'}
        label={t(`family.inPerson.${isWithdrawal ? 'withdraw' : 'refuse'}`)}
        isLoading={pendingAnswer === false}
        disabled={record.isPending}
        onPress={() => recordAnswer(false)}
      />
      {isWithdrawal && (
        <Button
          variant="secondary"
          label={t('family.inPerson.keep')}
          disabled={record.isPending}
          onPress={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
