import type {EmergencyCard} from '@kushalam/domain/contract/emergency';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CardAddressFields from '../../components/emergency/CardAddressFields';
import CardContactFields from '../../components/emergency/CardContactFields';
import CardHealthFields from '../../components/emergency/CardHealthFields';
import EmptyState from '../../components/EmptyState';
import FormScreen from '../../components/FormScreen';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useEmergencyCardForm} from '../../hooks/emergency/useEmergencyCardForm';
import {useEmergencyCards} from '../../hooks/emergency/useEmergencyCards';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../navigation/routes';
import {showToast} from '../../utils/toast';

function CardForm({card}: {card: EmergencyCard}): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const form = useEmergencyCardForm(card, () => {
    showToast({title: t('emergency.form.saved')});
    closeScreen();
  });

  return (
    <FormScreen
      title={t('emergency.form.title')}
      subtitle={card.name}
      form={form}>
      <CardAddressFields form={form} isOwnCard={card.relation === 'self'} />
      <CardHealthFields control={form.control} />
      <CardContactFields control={form.control} />
    </FormScreen>
  );
}

export default function EditEmergencyCardScreen({
  route,
}: ScreenProps<'EditEmergencyCard'>): ReactElement {
  const {t} = useTranslation();
  const query = useEmergencyCards();
  const card = query.data?.items.find(
    ({memberId}) => memberId === route.params.memberId,
  );

  return card ? (
    <CardForm card={card} />
  ) : (
    <Screen title={t('emergency.form.title')} query={query}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            picture="shield"
            title={t('emergency.form.unavailableTitle')}
            message={t('emergency.form.unavailableMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
