import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useApiMutation} from '../../hooks/useApiMutation';
import {TOUCH_TARGET} from '../../theme';
import Button from '../Button';
import Card from '../Card';
import ErrorText from '../ErrorText';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export default function RatingCard({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const {t} = useTranslation();
  const [stars, setStars] = useState(0);
  const rating = useApiMutation(bookingRoutes.rateConsult);
  const title = t('consults.rating.title');
  return (
    <Card>
      <Text variant="heading" headingLevel={2} align="center">
        {title}
      </Text>
      <Row role="radiogroup" aria-label={title} justify="center" gap={0}>
        {STAR_COUNTS.map(starCount => (
          <Touchable
            key={starCount}
            role="radio"
            aria-checked={starCount === stars}
            aria-label={t('consults.rating.stars', {stars: starCount})}
            onPress={() => setStars(starCount)}
            style={styles.star}>
            <Icon
              name={starCount <= stars ? 'star' : 'star-outline'}
              size={38}
              color="forest"
            />
          </Touchable>
        ))}
      </Row>
      <ErrorText error={rating.error} />
      {stars > 0 && (
        <Button
          variant="sage"
          label={t('consults.rating.send')}
          isLoading={rating.isPending}
          onPress={() =>
            rating.mutate({params: {id: booking.id}, body: {stars}})
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  star: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
