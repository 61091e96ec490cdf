import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {spacing} from '../../theme';
import ChatButton from '../chat/ChatButton';
import NoticeBell from '../notices/NoticeBell';
import Row from '../Row';
import Text from '../Text';
import SettingsButton from './SettingsButton';

export default function HomeHeader({
  children,
}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const {useFontScale} = useDevice();
  // The enlarged name must leave room for three buttons at 320 px.
  const variant = useFontScale() > 1 ? 'title' : 'headline';
  return (
    <>
      <Row gap={0} style={styles.bar}>
        <Text
          variant={variant}
          color="forest"
          headingLevel={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {t('common.appName')}
        </Text>
        <ChatButton variant="plain" />
        <NoticeBell variant="plain" />
        <SettingsButton variant="plain" />
      </Row>
      {children ? <View style={styles.content}>{children}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {padding: spacing.sm, paddingLeft: 22},
  title: {flex: 1},
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
