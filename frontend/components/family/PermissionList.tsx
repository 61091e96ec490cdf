import type {Language} from '@kushalam/domain/language';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../Card';
import IconLine from '../IconLine';
import Text from '../Text';

/** What a consent allows. `language` defaults to the interface language. */
export default function PermissionList({
  language,
}: {
  language?: Language;
}): ReactElement {
  const {t} = useTranslation(undefined, {lng: language});
  return (
    <Card isInner tone="mint">
      <Text variant="smallStrong">{t('family.permissions.title')}</Text>
      <IconLine icon="event-note" text={t('family.permissions.book')} />
      <IconLine icon="folder" text={t('family.permissions.read')} />
      <IconLine icon="notifications" text={t('family.permissions.notify')} />
    </Card>
  );
}
