import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Countdown} from '../hooks/useCountdown';
import Callout from './Callout';

export default function CooldownCallout({
  cooldown,
}: {
  cooldown: Countdown;
}): ReactElement | null {
  const {t} = useTranslation();
  return cooldown.isRunning ? (
    <Callout
      icon="hourglass-top"
      title={t('common.cooldown.title')}
      message={t('common.cooldown.message', {time: cooldown.label})}
    />
  ) : null;
}
