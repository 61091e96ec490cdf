import type {Availability} from '@kushalam/domain/contract/labs';
import {toIndiaDate} from '@kushalam/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import Callout from '../Callout';
import ChoiceGroup from '../ChoiceGroup';
import Text from '../Text';
import SlotGrid from './SlotGrid';

export interface WindowPickerProps {
  availability: Availability;
  /** True if the windows are a provider's slots, which are many and short. */
  hasSlots?: boolean;
  /** The chosen window's `startsAt`. */
  value: string | undefined;
  onChange: (startsAt: string | undefined) => void;
}

export default function WindowPicker({
  availability,
  hasSlots,
  value,
  onChange,
}: WindowPickerProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [selectedDate, setSelectedDate] = useState(value && toIndiaDate(value));
  const {days, isCovered, isMorningOnly} = availability;
  const selectedDay = days.find(day => day.date === selectedDate) ?? days[0];

  if (!selectedDay) {
    return isCovered ? (
      <Callout icon="event-busy" message={t('bookings.window.none')} />
    ) : (
      <Callout icon="location-off" message={t('bookings.window.notCovered')} />
    );
  }
  return (
    <>
      <ChoiceGroup
        layout="scroll"
        label={t('bookings.window.day')}
        options={days.map(({date}) => ({
          value: date,
          label: format.relativeDate(date),
        }))}
        value={selectedDay.date}
        onChange={date => {
          setSelectedDate(date);
          onChange(undefined);
        }}
      />
      {hasSlots ? (
        <SlotGrid
          windows={selectedDay.windows}
          value={value}
          onChange={onChange}
        />
      ) : (
        <ChoiceGroup
          layout="list"
          label={t('bookings.window.time')}
          options={selectedDay.windows.map(({startsAt, endsAt}) => ({
            value: startsAt,
            label: format.timeRange(startsAt, endsAt),
          }))}
          value={value}
          onChange={onChange}
        />
      )}
      {isMorningOnly && (
        <Text variant="small" color="muted">
          {t('bookings.window.morningOnly')}
        </Text>
      )}
    </>
  );
}
