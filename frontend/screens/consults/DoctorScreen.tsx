import {joinDetails} from '@kushalam/domain/text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ProviderProfile from '../../components/consults/ProviderProfile';
import SlotPicker from '../../components/consults/SlotPicker';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {useProvider} from '../../hooks/consults/useProviders';
import {useMemberOrSelected} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function DoctorScreen({
  route,
  navigation,
}: ScreenProps<'Doctor'>): ReactElement {
  const {providerId, ...defaults} = route.params;
  const member = useMemberOrSelected(defaults.memberId);
  const {t} = useTranslation();
  const query = useProvider(providerId);
  const [slotId, setSlotId] = useState<string>();
  const slots = query.data?.slots ?? [];
  const slot = slots.find(({id}) => id === slotId);

  return (
    <Screen
      title={t('bookings.window.chooseSlot')}
      subtitle={joinDetails([
        member?.name,
        slots[0] &&
          t('consults.provider.duration', {minutes: slots[0].durationMin}),
      ])}
      query={query}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!slot}
          onPress={() =>
            slot && navigation.navigate('ConsultCheckout', {...defaults, slot})
          }
        />
      }>
      <QueryView query={query}>
        {provider => (
          <>
            <Card>
              <ProviderProfile provider={provider} />
            </Card>
            <SlotPicker
              slots={provider.slots}
              value={slot}
              onChange={nextSlot => setSlotId(nextSlot?.id)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
