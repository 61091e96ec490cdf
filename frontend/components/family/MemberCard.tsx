import {hasConsent, type Member} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme';
import {
  getConsentStatus,
  getNextConsentAction,
} from '../../utils/consentStatus';
import Avatar from '../Avatar';
import Card from '../Card';
import Decoration from '../Decoration';
import Icon from '../Icon';
import LargeText from '../LargeText';
import Row from '../Row';
import Text from '../Text';

export default function MemberCard({member}: {member: Member}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isConsented = hasConsent(member);
  const statusLabel = t(`family.status.${getConsentStatus(member)}`);

  return (
    <Card
      onPress={() =>
        navigation.navigate('MemberConsent', {memberId: member.id})
      }
      style={styles.card}>
      <Row>
        <Decoration>
          <Avatar name={member.name} tone={isConsented ? 'sage' : 'amber'} />
        </Decoration>
        <View style={styles.identity}>
          <LargeText variant="heading">{member.name}</LargeText>
          <Text variant="small" color="muted">
            {format.memberSummary(member)}
          </Text>
          {isConsented && (
            <Row gap={spacing.xs}>
              <Icon name="check-circle" size={16} color="forest" />
              <Text variant="smallStrong" color="forest">
                {statusLabel}
              </Text>
            </Row>
          )}
        </View>
        <Decoration>
          <Icon name="chevron-right" />
        </Decoration>
      </Row>
      {!isConsented && (
        <Card isInner tone="amber" style={styles.nextAction}>
          <Text variant="smallStrong" color="amber">
            {statusLabel}
          </Text>
          <Text variant="small" color="amber">
            {t(`family.nextAction.${getNextConsentAction(member)}`)}
          </Text>
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  identity: {flex: 1},
  nextAction: {gap: 0},
});
