import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {colors, radii, spacing, TOUCH_TARGET} from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import CallButton from './CallButton';

/** The width of a printed phone number at 100% text size. */
const MIN_TEXT_WIDTH = 120;

interface ContactRowProps {
  name: string;
  phone: string;
  /** Adds a button that opens an SMS with this text. */
  message?: string;
}

export default function ContactRow({
  name,
  phone,
  message,
}: ContactRowProps): ReactElement {
  const {t} = useTranslation();
  const {launcher, sharing, useFontScale} = useDevice();
  const fontScale = useFontScale();

  async function composeSms(text: string): Promise<void> {
    if (!(await launcher.openSmsComposer(phone, text))) {
      await sharing.shareText(text);
    }
  }

  return (
    <Row wrap gap={spacing.sm} style={styles.row}>
      <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="small" color="muted">
          {formatPhone(phone)}
        </Text>
      </View>
      <Row gap={spacing.sm}>
        {message ? (
          <IconButton
            icon="sms"
            label={t('emergency.nearby.text', {name})}
            onPress={() => void composeSms(message)}
          />
        ) : null}
        <CallButton
          number={phone}
          label={t('emergency.nearby.call', {name})}
          style={styles.call}>
          <Icon name="call" color="white" />
        </CallButton>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10},
  text: {flexGrow: 1, flexShrink: 1},
  call: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.ink,
  },
});
