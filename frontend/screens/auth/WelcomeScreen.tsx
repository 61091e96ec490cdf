import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import BrandHeader from '../../components/BrandHeader';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconLine from '../../components/IconLine';
import LanguagePicker from '../../components/LanguagePicker';
import Picture from '../../components/Picture';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme';

/** In a shorter window the picture would push the text out of view. */
const PICTURE_MIN_HEIGHT = 760;

export default function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation();
  const isTall = useWindowDimensions().height >= PICTURE_MIN_HEIGHT;
  return (
    <ScreenFrame
      header={<BrandHeader />}
      footer={
        <>
          <View style={styles.languages}>
            <Text variant="smallStrong" color="muted">
              {t('auth.welcome.chooseLanguage')}
            </Text>
            <LanguagePicker layout="wrap" />
          </View>
          <Button
            label={t('common.continue')}
            onPress={() => navigation.navigate('Phone')}
          />
        </>
      }>
      <ScrollBody style={styles.body}>
        <Card tone="sage" style={styles.hero}>
          {isTall && <Picture name="family" width={220} />}
          <Text
            variant={isTall ? 'headline' : 'title'}
            align="center"
            headingLevel={2}>
            {t('auth.welcome.title')}
          </Text>
          <Card isInner tone="mint" style={styles.features}>
            <IconLine icon="science" text={t('auth.welcome.book')} />
            <IconLine icon="check-circle" text={t('auth.welcome.track')} />
            <IconLine icon="folder" text={t('auth.welcome.keep')} />
          </Card>
        </Card>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: {flexGrow: 1},
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.md,
  },
  languages: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm},
  features: {alignSelf: 'stretch'},
});
