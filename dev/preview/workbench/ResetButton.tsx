import {useRef, type ReactElement} from 'react';
import {useControl} from './hooks';

export default function ResetButton(): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const resetDemo = useControl('/reset');
  const closeDialog = (): void => dialogRef.current?.close();
  return (
    <>
      <button onClick={() => dialogRef.current?.showModal()}>Reset demo</button>
      <dialog ref={dialogRef} aria-label="Reset the demo?">
        <div className="panel">
          <h2>Reset the demo?</h2>
          <p>
            Every account, booking and record in the dev database is deleted,
            and the demo is made again from today.
          </p>
          {resetDemo.error && (
            <p role="alert">That did not work: {resetDemo.error.message}</p>
          )}
          <div className="button-row">
            <button disabled={resetDemo.isPending} onClick={closeDialog}>
              Cancel
            </button>
            <button
              className="danger"
              disabled={resetDemo.isPending}
              onClick={() =>
                resetDemo.mutate(undefined, {onSuccess: closeDialog})
              }>
              {resetDemo.isPending ? 'Resetting…' : 'Delete and reset'}
            </button>
          </div>
        </div>
      </dialog>
    </>
  );
}
