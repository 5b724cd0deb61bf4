import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { sizes } from '../../src/theme';

interface DialogProps {
  label: string;
  title: string;
  caption: string;
  onClose(): void;
  children: ReactNode;
}

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.focus();
}

/** A modal that is open for as long as it is mounted, and a bottom sheet at phone width. */
export function Dialog({ label, title, caption, onClose, children }: DialogProps): ReactElement {
  return (
    <dialog ref={showDialog} className="dialog" aria-label={label} closedby="any" onClose={onClose}>
      <div className="dialog-content">
        <div className="row">
          <div className="text-stack">
            <h2 className="heading">{title}</h2>
            <p className="caption">{caption}</p>
          </div>
          <button className="icon-button" aria-label="Close" onClick={onClose}>
            <X size={sizes.icon} />
          </button>
        </div>
        {children}
      </div>
    </dialog>
  );
}
