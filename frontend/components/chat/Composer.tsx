import {getFieldErrorMessage} from '@kushalam/domain/contract/problem';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import type {MessageDraft} from '../../hooks/chat/useMessageDraft';
import {useOpenAttachment} from '../../hooks/chat/useOpenAttachment';
import {useLanguage} from '../../hooks/useLanguage';
import {colors, spacing, TOUCH_TARGET} from '../../theme';
import ErrorMessage from '../ErrorMessage';
import ErrorText from '../ErrorText';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import TextInput from '../TextInput';
import AttachmentLink from './AttachmentLink';
import AttachmentPicker from './AttachmentPicker';

const LINE_HEIGHT = 24;

export default function Composer({draft}: {draft: MessageDraft}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const openAttachment = useOpenAttachment(null);
  const {attachment, isConnected} = draft;
  const {useFontScale} = useDevice();
  const singleLineHeight = TOUCH_TARGET + LINE_HEIGHT * (useFontScale() - 1);

  return (
    <View style={styles.composer}>
      {attachment && (
        <Row gap={spacing.xs}>
          <AttachmentLink
            file={attachment}
            onPress={() => openAttachment(attachment)}
          />
          <IconButton
            icon="close"
            variant="plain"
            label={t('chat.removeAttachment')}
            onPress={() => draft.setAttachment(undefined)}
          />
        </Row>
      )}
      {draft.isTooLong ? (
        <ErrorMessage
          message={getFieldErrorMessage('message_too_long', language)}
        />
      ) : (
        <ErrorText error={draft.error} />
      )}
      <Row align="flex-end" gap={spacing.sm}>
        <AttachmentPicker
          disabled={!isConnected}
          onUpload={draft.setAttachment}
        />
        <View style={styles.field}>
          <TextInput
            multiline
            isLabelHidden
            label={t('chat.message')}
            placeholder={t('chat.message')}
            value={draft.text}
            onChangeText={draft.setText}
            style={[styles.input, !draft.text && {height: singleLineHeight}]}
          />
        </View>
        <IconButton
          icon="send"
          label={t('chat.send')}
          disabled={!draft.canSend}
          onPress={draft.sendDraft}
        />
      </Row>
      <Text
        role="status"
        variant="small"
        color={isConnected ? 'muted' : 'amber'}
        align="center"
        maxFontSizeMultiplier={1.3}>
        {t(isConnected ? 'chat.notWatched' : 'chat.disconnected')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  field: {flex: 1},
  input: {minHeight: TOUCH_TARGET, maxHeight: 120, paddingVertical: 10},
});
