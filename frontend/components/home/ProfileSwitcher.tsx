import type {Member} from '@kushalam/domain/contract/family';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import {useConsentedMembers, useSelectMember} from '../../hooks/useMembers';
import {colors, radii, spacing} from '../../theme';
import Avatar from '../Avatar';
import Card from '../Card';
import MemberPicker from '../MemberPicker';
import Row from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';
import Touchable from '../Touchable';

/** The narrowest window, at the default text size, with room for two shortcuts. */
const TWO_SHORTCUT_WIDTH = 360;
/** In a narrower one the name needs the avatar's room. */
const AVATAR_MIN_WIDTH = 260;
const LONG_NAME_LENGTH = 11;

export default function ProfileSwitcher({
  member,
}: {
  member: Member;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {useFontScale, haptics} = useDevice();
  const textWidth = useWindowDimensions().width / useFontScale();
  const selectMember = useSelectMember();
  const [isListOpen, setIsListOpen] = useState(false);

  const others = useConsentedMembers().filter(({id}) => id !== member.id);
  const slotCount = textWidth >= TWO_SHORTCUT_WIDTH ? 2 : 1;
  const shortcuts =
    others.length > slotCount ? others.slice(0, slotCount - 1) : others;
  const hiddenCount = others.length - shortcuts.length;

  function switchMember(memberId: string): void {
    haptics.playFeedback('selection');
    selectMember(memberId);
  }

  return (
    <Card tone="ink" style={styles.card}>
      {textWidth >= AVATAR_MIN_WIDTH && (
        <View style={styles.ring}>
          <Avatar name={member.name} />
        </View>
      )}
      <View style={styles.identity}>
        <Text
          variant={member.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          color="white"
          headingLevel={2}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}>
          {member.name}
        </Text>
        <Text variant="small" color="sage" maxFontSizeMultiplier={1.5}>
          {format.memberSummary(member)}
        </Text>
      </View>
      <Row gap={6}>
        {shortcuts.map(({id, name, relation}) => (
          <Touchable
            key={id}
            aria-label={t('home.switchTo', {name})}
            onPress={() => switchMember(id)}>
            <Avatar
              tone="inkRaised"
              name={name}
              label={relation === 'self' ? t('common.me') : undefined}
            />
          </Touchable>
        ))}
        {hiddenCount > 0 && (
          <Touchable
            aria-label={t('home.switchProfile')}
            onPress={() => setIsListOpen(true)}>
            <Avatar tone="inkRaised" name="" label={`+${hiddenCount}`} />
          </Touchable>
        )}
      </Row>
      <Sheet
        isVisible={isListOpen}
        title={t('home.switchProfile')}
        onClose={() => setIsListOpen(false)}>
        <MemberPicker
          value={member.id}
          onChange={memberId => {
            selectMember(memberId);
            setIsListOpen(false);
          }}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  ring: {borderWidth: 2, borderColor: colors.white, borderRadius: radii.pill},
  identity: {flex: 1},
});
