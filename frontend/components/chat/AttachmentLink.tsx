import type {StoredFile} from '@kushalam/domain/contract/files';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing, TOUCH_TARGET} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface AttachmentLinkProps {
  file: Pick<StoredFile, 'name' | 'mimeType'>;
  onPress: () => void;
}

export default function AttachmentLink({
  file: {name, mimeType},
  onPress,
}: AttachmentLinkProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('chat.openAttachment', {name})}
      onPress={() => onPress()}
      style={styles.link}>
      <Icon
        name={mimeType === 'application/pdf' ? 'picture-as-pdf' : 'image'}
      />
      <Text variant="smallStrong" numberOfLines={2}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.box,
    backgroundColor: colors.white,
  },
});
