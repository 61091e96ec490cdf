import {DANGER_SIGNS} from '@kushalam/domain/emergency/dangerSigns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import CallPrompts from '../../components/emergency/CallPrompts';
import CountryRow from '../../components/emergency/CountryRow';
import DangerSignList from '../../components/emergency/DangerSignList';
import EmergencyNumbers from '../../components/emergency/EmergencyNumbers';
import FamilyCards from '../../components/emergency/FamilyCards';
import ErrorBoundary from '../../components/ErrorBoundary';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import type {ScreenProps} from '../../navigation/routes';

export default function EmergencyScreen({
  route,
}: ScreenProps<'Emergency'>): ReactElement {
  const {t} = useTranslation();
  const {country} = useCallerCountry();
  return (
    <Screen title={t('emergency.screen.title')} backIcon="close">
      <EmergencyNumbers />
      {/* Damaged cached data must not take the numbers with it. */}
      <ErrorBoundary renderFallback={() => <CallPrompts />}>
        <FamilyCards initialMemberId={route.params?.memberId} />
      </ErrorBoundary>
      <Card tone="white">
        <DangerSignList signs={DANGER_SIGNS} />
        <Text variant="bodyStrong">{t('emergency.screen.cannotSendHelp')}</Text>
      </Card>
      {country === 'IN' && <CountryRow />}
    </Screen>
  );
}
