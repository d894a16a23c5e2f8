import { useEffect, useRef, useState } from 'react';
import type { DatePickerProps } from '../../../src/services/types';

export function DatePicker(props: DatePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [date, setDate] = useState(props.value);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className="date-picker"
      aria-label="Date picker"
      onCancel={props.onDismiss}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          props.onSelect(date);
        }}
      >
        <label>
          {props.accessibilityLabel}
          <input
            type="date"
            required
            value={date}
            min={props.minimumDate}
            max={props.maximumDate}
            onChange={event => setDate(event.target.value)}
          />
        </label>
        <footer>
          <button type="button" onClick={props.onDismiss}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </footer>
      </form>
    </dialog>
  );
}
