import type {VisitWindow} from '@kushalam/domain/contract/labs';
import {toIndiaWallClock} from '@kushalam/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import ChoiceGroup from '../ChoiceGroup';
import FieldFrame from '../FieldFrame';

const DAY_PERIODS = [
  {name: 'morning', startHour: 0, endHour: 12},
  {name: 'afternoon', startHour: 12, endHour: 16},
  {name: 'evening', startHour: 16, endHour: 24},
] as const;

interface SlotGridProps {
  /** One day's slots. */
  windows: VisitWindow[];
  value: string | undefined;
  onChange: (startsAt: string) => void;
}

export default function SlotGrid({
  windows,
  ...choiceProps
}: SlotGridProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      {DAY_PERIODS.map(({name, startHour, endHour}) => {
        const label = t(`bookings.window.${name}`);
        const options = windows
          .filter(({startsAt}) => {
            const hour = toIndiaWallClock(startsAt).hour();
            return startHour <= hour && hour < endHour;
          })
          .map(({startsAt}) => ({
            value: startsAt,
            label: format.time(startsAt),
          }));
        return (
          options.length > 0 && (
            <FieldFrame key={name} label={label}>
              <ChoiceGroup {...choiceProps} label={label} options={options} />
            </FieldFrame>
          )
        );
      })}
    </>
  );
}
