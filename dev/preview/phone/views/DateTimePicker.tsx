import type {DateTimePickerProps} from '@kushalam/frontend/device/views';
import {useState, type ReactElement} from 'react';
import {createPortal} from 'react-dom';
import SystemSheet from './SystemSheet';

export default function DateTimePicker(
  props: DateTimePickerProps,
): ReactElement {
  const [value, setValue] = useState(props.initialValue);
  return createPortal(
    <SystemSheet
      title={props.title}
      closeLabel={props.cancelLabel}
      onClose={props.onCancel}>
      <form
        data-testid="date-time-picker"
        onSubmit={event => {
          event.preventDefault();
          props.onConfirm(value);
        }}>
        <input
          required
          type={props.mode}
          aria-label={props.title}
          min={props.minimumDate}
          max={props.maximumDate}
          step={props.minuteInterval && props.minuteInterval * 60}
          // Steps count from the `value` attribute, which a controlled input keeps changing.
          defaultValue={props.initialValue}
          onChange={event => setValue(event.target.value)}
        />
        <button className="primary">{props.confirmLabel}</button>
      </form>
    </SystemSheet>,
    document.body,
  );
}
