import Icon from '@kushalam/frontend/components/Icon';
import type {ReactElement, ReactNode} from 'react';
import type {PhoneSettings} from '../shared/settings';
import {useDevTime, useSetting} from './hooks';

const TIME_ZONES = [
  {name: '', label: 'Local time'},
  {name: 'Asia/Kolkata', label: 'India'},
  {name: 'Asia/Dubai', label: 'Dubai'},
  {name: 'Europe/London', label: 'London'},
  {name: 'America/New_York', label: 'New York'},
  {name: 'Australia/Sydney', label: 'Sydney'},
];

interface StatusBarProps {
  settings: PhoneSettings;
  children: ReactNode;
}

export default function StatusBar({
  settings,
  children,
}: StatusBarProps): ReactElement {
  const now = useDevTime();
  const timeZone = useSetting(settings.timeZone);
  const isAirplaneMode = useSetting(settings.isAirplaneMode);
  const usesTestPattern = useSetting(settings.usesTestPattern);
  return (
    <div className="status-bar">
      <time>
        {now.toLocaleTimeString('en-IN', {
          timeStyle: 'short',
          timeZone: timeZone ?? undefined,
        })}
      </time>
      <select
        aria-label="Time zone"
        value={timeZone ?? ''}
        onChange={event => settings.timeZone.set(event.target.value || null)}>
        {TIME_ZONES.map(({name, label}) => (
          <option key={name} value={name}>
            {label}
          </option>
        ))}
      </select>
      {children}
      <button
        role="switch"
        aria-label="Test-pattern camera"
        title="Test-pattern camera"
        aria-checked={usesTestPattern}
        onClick={() => settings.usesTestPattern.set(!usesTestPattern)}>
        <Icon
          name="videocam"
          size={16}
          color={usesTestPattern ? 'amber' : 'white'}
        />
      </button>
      <button
        role="switch"
        aria-label="Airplane mode"
        aria-checked={isAirplaneMode}
        onClick={() => settings.isAirplaneMode.set(!isAirplaneMode)}>
        <Icon
          name="airplanemode-active"
          size={16}
          color={isAirplaneMode ? 'amber' : 'white'}
        />
        {isAirplaneMode ? 'On' : 'Off'}
      </button>
    </div>
  );
}
