import type {ReactElement, ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

interface SystemSheetProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Stands in for a screen of the operating system. */
export default function SystemSheet({
  title,
  closeLabel,
  onClose,
  children,
}: SystemSheetProps): ReactElement {
  return (
    <dialog
      ref={openModal}
      className="system-sheet"
      aria-label={title}
      onClose={onClose}>
      <h2>{title}</h2>
      {children}
      <button type="button" onClick={onClose}>
        {closeLabel}
      </button>
    </dialog>
  );
}

/** Shows a sheet over the app. Resolves with the value passed to `close`, or null if it is dismissed. */
export function showSystemSheet<Result>(
  title: string,
  renderContent: (close: (result: Result) => void) => ReactNode,
): Promise<Result | null> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise(resolve => {
    const close = (result: Result | null): void => {
      root.unmount();
      container.remove();
      resolve(result);
    };
    root.render(
      <SystemSheet
        title={title}
        closeLabel="Return to the app"
        onClose={() => close(null)}>
        {renderContent(close)}
      </SystemSheet>,
    );
  });
}
