import type { ReactElement } from 'react';
import { Dialog } from '../ui/Dialog';
import type { RecordedMail } from './devApi';

const OPEN_PAGE_PREFIX = '/open/';

interface MailDialogProps {
  mail: RecordedMail;
  onOpenLink(link: string): void;
  onClose(): void;
}

/** Returns the `app://` link that `anchor` leads to, directly or through an `/open/` page. */
function getAppLink({ href, protocol, pathname }: HTMLAnchorElement): string | null {
  if (protocol === 'app:') {
    return href;
  }
  return pathname.startsWith(OPEN_PAGE_PREFIX)
    ? pathname.replace(OPEN_PAGE_PREFIX, 'app://')
    : null;
}

export function MailDialog({ mail, onOpenLink, onClose }: MailDialogProps): ReactElement {
  function interceptClicks(anchor: HTMLAnchorElement): void {
    anchor.addEventListener('click', event => {
      event.preventDefault();
      const appLink = getAppLink(anchor);
      if (appLink) {
        onOpenLink(appLink);
        onClose();
      } else {
        window.open(anchor.href, '_blank', 'noopener');
      }
    });
  }

  return (
    <Dialog label="Mail" title={mail.subject} caption={`to ${mail.to}`} onClose={onClose}>
      <iframe
        className="mail-body"
        title="Mail body"
        sandbox="allow-same-origin"
        srcDoc={mail.html}
        onLoad={event =>
          event.currentTarget.contentDocument?.querySelectorAll('a').forEach(interceptClicks)
        }
      />
    </Dialog>
  );
}
