import type {EmergencyCard} from '@kushalam/domain/contract/emergency';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import {usePhoneLocation} from '../../hooks/emergency/usePhoneLocation';
import {useCurrentMedications} from '../../hooks/medications/useMedications';
import {useLanguage} from '../../hooks/useLanguage';
import {useNow} from '../../hooks/useNow';
import {colors, spacing} from '../../theme';
import {
  formatCardMessage,
  listCardEntries,
} from '../../utils/emergencyCardText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Callout from '../Callout';
import Card from '../Card';
import LargeText from '../LargeText';
import Text from '../Text';
import LanguageSwitch from './LanguageSwitch';
import NearbyContacts from './NearbyContacts';

const LOCATION_FAILURES = {
  denied: 'emergency.card.locationDenied',
  unavailable: 'emergency.card.locationUnavailable',
} as const;

/** One member's card, to read out or show to a crew, and the people who can reach them. */
export default function MemberCard({
  card,
}: {
  card: EmergencyCard;
}): ReactElement {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = useDevice();
  const {country} = useCallerCountry();
  const now = useNow();
  const medications = useCurrentMedications(card.memberId);
  const location = usePhoneLocation();
  const [cardLanguage, setCardLanguage] = useState(useLanguage());

  const translateCard = i18n.getFixedT(cardLanguage);
  const entries = listCardEntries(
    translateCard,
    {...card, medications},
    now,
    location.data,
  );
  const message = formatCardMessage(translateCard, entries);
  // A caller abroad is warned even if nobody has marked the member as living elsewhere.
  const isElsewhere =
    card.relation !== 'self' && (card.livesElsewhere || country !== 'IN');
  const openForm = (): void =>
    navigation.navigate('EditEmergencyCard', {memberId: card.memberId});
  const contacts = (
    <NearbyContacts
      card={card}
      message={message}
      isElsewhere={isElsewhere}
      onAddContact={openForm}
    />
  );

  return (
    <>
      {isElsewhere && contacts}
      <Card testID="emergency-card">
        <Text variant="heading" headingLevel={2}>
          {translateCard('emergency.card.title')}
        </Text>
        <LanguageSwitch value={cardLanguage} onChange={setCardLanguage} />
        {entries.map(({label, value}, index) => (
          <View
            key={label}
            accessible
            accessibilityLanguage={cardLanguage}
            style={index > 0 && styles.dividedEntry}>
            <Text variant="small" color="muted">
              {label}
            </Text>
            {value ? (
              <LargeText variant="title">{value}</LargeText>
            ) : (
              <Text color="muted">
                {translateCard('emergency.card.notFilledIn')}
              </Text>
            )}
          </View>
        ))}
      </Card>
      {location.data && location.data.status !== 'found' && (
        <Callout
          icon="location-off"
          message={t(LOCATION_FAILURES[location.data.status])}
        />
      )}
      <Button
        variant="sage"
        icon="my-location"
        label={t(
          isElsewhere
            ? 'emergency.card.addLocationWhenPresent'
            : 'emergency.card.addLocation',
        )}
        isLoading={location.isPending}
        onPress={location.mutate}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share"
          label={t('common.share')}
          onPress={() => void sharing.shareText(message)}
        />
        <Button
          variant="secondary"
          icon="edit"
          label={t(
            card.version === 0 ? 'emergency.card.fillIn' : 'common.edit',
          )}
          onPress={openForm}
        />
      </ButtonRow>
      {!isElsewhere && contacts}
    </>
  );
}

const styles = StyleSheet.create({
  dividedEntry: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
});
