import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '../../theme';
import Button from '../Button';
import ScrollBody from '../ScrollBody';
import Text from '../Text';

/** The width of a bold digit as a fraction of the font size, with a margin. */
const DIGIT_WIDTH = 0.62;

interface DiallerFallbackProps {
  number: string;
  onClose: () => void;
}

/** Fills the screen with `number`, for a phone or tablet whose dialler did not open. */
export default function DiallerFallback({
  number,
  onClose,
}: DiallerFallbackProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const digitGroups = formatPhone(number).split(' ');
  const columnCount = Math.max(...digitGroups.map(group => group.length));
  const fontSize = Math.min(
    (width - 2 * spacing.lg) / (columnCount * DIGIT_WIDTH),
    height / (3 * digitGroups.length),
  );

  return (
    <Modal
      aria-label={t('emergency.diallerFailed.title')}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <View
        style={[
          styles.screen,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <ScrollBody style={styles.body}>
          <View style={styles.message}>
            <Text
              variant="headline"
              color="white"
              align="center"
              headingLevel={1}
              maxFontSizeMultiplier={1.3}>
              {t('emergency.diallerFailed.title')}
            </Text>
            {/* A screen reader speaks the digits one by one. */}
            <View accessible role="img" aria-label={[...number].join(' ')}>
              <Text
                aria-hidden
                variant="display"
                color="white"
                align="center"
                allowFontScaling={false}
                style={{fontSize}}>
                {digitGroups.join('\n')}
              </Text>
            </View>
            <Text variant="heading" color="white" align="center">
              {t('emergency.diallerFailed.message')}
            </Text>
          </View>
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={onClose}
          />
        </ScrollBody>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.red},
  body: {flexGrow: 1},
  message: {flexGrow: 1, justifyContent: 'center'},
});
