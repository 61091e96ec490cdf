import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET} from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import ListRow from '../ListRow';
import CallButton from '../emergency/CallButton';

interface ContactCardProps {
  name: string;
  caption: string;
  phone: string;
}

export default function ContactCard({
  name,
  caption,
  phone,
}: ContactCardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={caption}
        trailing={
          <CallButton
            number={phone}
            label={t('bookings.detail.call', {name})}
            style={styles.button}>
            <Icon name="call" />
          </CallButton>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.sage,
  },
});
