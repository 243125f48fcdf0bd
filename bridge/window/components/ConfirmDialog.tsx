import { type ReactElement, useId } from 'react';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called after either button, and after Escape. */
  onClose: () => void;
}

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, onConfirm, onClose } = props;
  const titleId = useId();
  return (
    <dialog ref={showDialog} aria-labelledby={titleId} onClose={onClose}>
      <h2 id={titleId}>{title}</h2>
      <p className="subhead muted">{message}</p>
      <form method="dialog" className="actions">
        <button className="pill">Cancel</button>
        <button className="pill danger" onClick={onConfirm}>
          {confirmLabel}
        </button>
      </form>
    </dialog>
  );
}
