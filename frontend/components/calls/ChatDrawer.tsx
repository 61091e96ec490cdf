import type {Thread} from '@kushalam/domain/contract/chat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MessageDraft} from '../../hooks/chat/useMessageDraft';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {colors, radii, spacing} from '../../theme';
import ThreadView from '../chat/ThreadView';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';

interface ChatDrawerProps {
  thread: Thread;
  draft: MessageDraft;
  onClose: () => void;
}

export default function ChatDrawer({
  thread,
  draft,
  onClose,
}: ChatDrawerProps): ReactElement {
  const {t} = useTranslation();
  useAndroidBack(onClose);
  return (
    <View style={styles.drawer}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="heading" headingLevel={2} maxFontSizeMultiplier={1.3}>
          {t('chat.title')}
        </Text>
        <IconButton
          icon="expand-more"
          variant="mist"
          label={t('calls.closeChat')}
          onPress={onClose}
        />
      </Row>
      <ThreadView thread={thread} draft={draft} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With the keyboard open, the video gives up its space before the drawer does.
  drawer: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.white,
  },
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
