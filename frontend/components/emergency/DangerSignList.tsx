import type {DangerSign} from '@kushalam/domain/emergency/dangerSigns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import Text from '../Text';
import BulletList from './BulletList';

export interface DangerSignListProps {
  signs: readonly DangerSign[];
}

/** "Call 112 now if:" over one bullet per sign. */
export default function DangerSignList({
  signs,
}: DangerSignListProps): ReactElement {
  const {t} = useTranslation();
  const {number} = useCallerCountry();
  return (
    <>
      <Text variant="heading" color="red" headingLevel={2}>
        {t('emergency.danger.title', {number})}
      </Text>
      <BulletList items={signs.map(sign => t(`emergency.signs.${sign}`))} />
    </>
  );
}
