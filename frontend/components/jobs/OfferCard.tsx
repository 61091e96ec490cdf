import {jobRoutes, type Offer} from '@kushalam/domain/contract/jobs';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useFailureToast} from '../../hooks/jobs/useFailureToast';
import {useApiMutation} from '../../hooks/useApiMutation';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import Text from '../Text';
import PriceHeading from '../bookings/PriceHeading';

export default function OfferCard({offer}: {offer: Offer}): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const navigation = useNavigation();
  const showFailure = useFailureToast();
  const params = {id: offer.id};
  const acceptance = useApiMutation(jobRoutes.acceptOffer, {
    onSuccess: job =>
      showToast({
        title: t('jobs.offer.accepted', {name: job.patientName}),
        onPress: () => navigation.navigate('JobDetail', {bookingId: job.id}),
      }),
  });
  const refusal = useApiMutation(jobRoutes.declineOffer);
  const [isDeclineOpen, setIsDeclineOpen] = useState(false);

  function declineOffer(): void {
    setIsDeclineOpen(false);
    refusal.mutateAsync({params}).catch(showFailure);
  }

  return (
    <Card testID="offer">
      <PriceHeading
        title={offer.itemNames.map(format.localize).join(', ')}
        pricePaise={offer.amountPaise}
      />
      <View>
        <Text variant="bodyStrong" color="forest">
          {format.window(offer)}
        </Text>
        <Text>{`${offer.locality}, ${offer.city} ${offer.pinCode}`}</Text>
        <Text variant="small" color="muted">
          {joinDetails([
            offer.isFasting && t('jobs.offer.fasting'),
            t('jobs.offer.acceptBy', {time: format.deadline(offer.acceptBy)}),
          ])}
        </Text>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('jobs.offer.decline')}
          disabled={acceptance.isPending}
          isLoading={refusal.isPending}
          onPress={() => setIsDeclineOpen(true)}
        />
        <Button
          label={t('jobs.offer.accept')}
          disabled={refusal.isPending}
          isLoading={acceptance.isPending}
          onPress={() =>
            void acceptance
              .mutateAsync({params, body: {startsAt: offer.startsAt}})
              .catch(showFailure)
          }
        />
      </ButtonRow>
      <ConfirmDialog
        isDestructive
        isVisible={isDeclineOpen}
        title={t('jobs.offer.declineTitle')}
        message={joinDetails([
          format.localize(offer.title),
          offer.locality,
          format.window(offer),
        ])}
        confirmLabel={t('jobs.offer.decline')}
        cancelLabel={t('common.back')}
        onConfirm={declineOffer}
        onCancel={() => setIsDeclineOpen(false)}
      />
    </Card>
  );
}
