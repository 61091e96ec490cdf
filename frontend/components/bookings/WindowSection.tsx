import type {Availability} from '@kushalam/domain/contract/labs';
import type {LocalizedText} from '@kushalam/domain/language';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import QueryView, {type QueryStatus} from '../QueryView';
import SectionTitle from '../SectionTitle';
import PreparationCard from './PreparationCard';
import WindowPicker, {type WindowPickerProps} from './WindowPicker';

interface WindowSectionProps extends Omit<WindowPickerProps, 'availability'> {
  query: QueryStatus<Availability>;
  preparation: LocalizedText[];
}

/** The choice of a visit's window, with the preparation that bears on it. */
export default function WindowSection({
  query,
  preparation,
  ...pickerProps
}: WindowSectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle
        title={t(
          pickerProps.hasSlots
            ? 'bookings.window.chooseSlot'
            : 'bookings.checkout.when',
        )}
      />
      <QueryView query={query}>
        {availability => (
          <WindowPicker {...pickerProps} availability={availability} />
        )}
      </QueryView>
      <PreparationCard preparation={preparation} />
    </>
  );
}
