import { useMutation, useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { sizes } from '../../src/theme';
import { fetchMails, type RecordedMail, sendReminder } from './devApi';
import { MailDialog } from './MailDialog';
import { Section } from './Section';
import { SingleFieldForm } from './SingleFieldForm';
import { useLogins } from './useLogins';

const POLL_INTERVAL_MS = 1500;

export function MailboxSection({ onOpenLink }: { onOpenLink(link: string): void }): ReactElement {
  const [openMail, setOpenMail] = useState<RecordedMail | null>(null);
  const { data: mails = [] } = useQuery({
    queryKey: ['mails'],
    queryFn: fetchMails,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const reminder = useMutation({ mutationFn: sendReminder });
  const travelerLogin = useLogins().data?.find(login => login.role === 'traveler');

  const mailRows = mails.map((mail, index) => (
    <button key={index} className="row" onClick={() => setOpenMail(mail)}>
      <Mail size={sizes.icon} />
      <span className="text-stack">
        <strong>{mail.subject}</strong>
        <span className="caption">{mail.to}</span>
      </span>
    </button>
  ));

  return (
    <Section title="mailbox" error={reminder.error}>
      <SingleFieldForm
        label="Weekly reminder to"
        type="email"
        defaultValue={travelerLogin?.email ?? ''}
        submitLabel="Send now"
        onSubmit={reminder.mutate}
      />
      {reminder.isSuccess && (
        <p className="secondary" role="status">
          The reminder job ran. It skips anyone who logged a trip in the past week or turned
          reminders off.
        </p>
      )}
      {mails.length === 0 ? (
        <p className="secondary">No mail yet. Everything the server sends shows up here.</p>
      ) : (
        <div className="mail-list">{mailRows.toReversed()}</div>
      )}
      {openMail && (
        <MailDialog mail={openMail} onOpenLink={onOpenLink} onClose={() => setOpenMail(null)} />
      )}
    </Section>
  );
}
