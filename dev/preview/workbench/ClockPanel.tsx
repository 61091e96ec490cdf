import {
  DAY_MINUTES,
  HOUR_MINUTES,
  toIndiaWallClock,
} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useControl, useDevTime} from './hooks';
import Panel from './Panel';

const STEPS = [
  {label: '+15 min', advanceMinutes: 15},
  {label: '+1 hour', advanceMinutes: HOUR_MINUTES},
  {label: '+6 hours', advanceMinutes: 6 * HOUR_MINUTES},
  {label: '+1 day', advanceMinutes: DAY_MINUTES},
];

export default function ClockPanel(): ReactElement {
  const now = useDevTime();
  const advanceClock = useControl<{advanceMinutes: number}>('/clock');
  return (
    <Panel
      icon="schedule"
      title="Clock"
      error={advanceClock.error}
      summary={
        <time dateTime={now.toISOString()}>
          {toIndiaWallClock(now).format('ddd D MMM, h:mm a')} IST
        </time>
      }>
      <div className="button-row">
        {STEPS.map(({label, advanceMinutes}) => (
          <button
            key={label}
            onClick={() => advanceClock.mutate({advanceMinutes})}>
            {label}
          </button>
        ))}
      </div>
    </Panel>
  );
}
