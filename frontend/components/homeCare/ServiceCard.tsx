import {findUsableCredit} from '@kushalam/domain/care/credits';
import type {HomeCareService} from '@kushalam/domain/contract/homeCare';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePackages} from '../../hooks/bookings/usePackages';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import PriceHeading from '../bookings/PriceHeading';

interface ServiceCardProps {
  service: HomeCareService;
  onPress: () => void;
}

export default function ServiceCard({
  service,
  onPress,
}: ServiceCardProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const credit = findUsableCredit(usePackages().data?.credits ?? [], {
    type: 'home_care',
    itemIds: [service.id],
  });
  return (
    <Card onPress={onPress}>
      <PriceHeading
        title={format.localize(service.name)}
        pricePaise={service.pricePaise}
      />
      <Text color="muted">{format.localize(service.description)}</Text>
      <Row>
        <Row wrap gap={spacing.sm} style={styles.badges}>
          <Badge
            icon="schedule"
            label={t('homeCare.duration', {count: service.durationHours})}
          />
          {credit && (
            <Badge
              tone="sage"
              icon="confirmation-number"
              label={t('homeCare.hasCredit')}
            />
          )}
        </Row>
        <Icon name="arrow-forward" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: {flex: 1},
});
