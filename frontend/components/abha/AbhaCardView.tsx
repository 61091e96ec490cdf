import {formatAbhaNumber} from '@kushalam/domain/abha';
import {matchesAbhaHolder} from '@kushalam/domain/abhaHolder';
import type {AbhaCard} from '@kushalam/domain/contract/abha';
import type {Member} from '@kushalam/domain/contract/family';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useFormat} from '../../hooks/useFormat';
import {colors, spacing} from '../../theme';
import Badge from '../Badge';
import Callout from '../Callout';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';

/** Fits inside the card on a 320 px screen. */
const QR_SIZE = 232;

interface AbhaCardViewProps {
  card: AbhaCard;
  member: Member;
}

function CardField({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="small" color="sage">
        {label}
      </Text>
      <Text variant="heading" color="white" selectable>
        {value}
      </Text>
    </View>
  );
}

export default function AbhaCardView({
  card: {name, dob, gender, abhaNumber, abhaAddress, qrText},
  member,
}: AbhaCardViewProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const details = [
    gender && t(`common.genders.${gender}`),
    dob && format.date(dob),
  ];
  const isOtherPerson = !matchesAbhaHolder({name, dob, gender}, member);

  return (
    <>
      {isOtherPerson && (
        <Callout
          icon="info-outline"
          message={t('abha.otherPerson', {memberName: member.name})}
        />
      )}
      <Card tone="ink" style={styles.card}>
        <Row justify="space-between" align="flex-start" wrap>
          <View style={styles.field}>
            <Text variant="title" color="white" headingLevel={2}>
              {name}
            </Text>
            <Text variant="small" color="sage">
              {joinDetails(details)}
            </Text>
          </View>
          <Badge icon="verified" label={t('abha.linked')} />
        </Row>
        <Card isInner tone="white" style={styles.qrBox}>
          <View accessible role="img" aria-label={t('abha.qrLabel')}>
            <QRCode
              value={qrText}
              size={QR_SIZE}
              quietZone={spacing.md}
              color={colors.ink}
            />
          </View>
        </Card>
        {abhaNumber ? (
          <CardField
            label={t('abha.number')}
            value={formatAbhaNumber(abhaNumber)}
          />
        ) : null}
        {abhaAddress ? (
          <CardField label={t('abha.address')} value={abhaAddress} />
        ) : null}
      </Card>
      <Text variant="small" color="muted" align="center">
        {t('abha.usage')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  field: {flexShrink: 1},
  qrBox: {alignItems: 'center', paddingHorizontal: 0},
});
