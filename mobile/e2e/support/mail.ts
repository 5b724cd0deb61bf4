import { expect } from '@playwright/test';
import type { RecordedMail } from '../../dev/panel/devApi';
import { callApi } from './api';

/** Returns the mails delivered to `email` so far, oldest first. */
export function listMails(email: string) {
  return callApi<RecordedMail[]>('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
}

/** Waits until the text of `mailCount` mails matches `pattern`, and returns the newest. */
async function waitForMail(email: string, pattern: RegExp, mailCount = 1) {
  const listMatches = async () => (await listMails(email)).filter(mail => pattern.test(mail.text));
  await expect
    .poll(async () => (await listMatches()).length, {
      message: `count of mails to ${email} that match ${pattern}`,
      intervals: [150],
    })
    .toBeGreaterThanOrEqual(mailCount);
  const matches = await listMatches();
  return matches[matches.length - 1];
}

export async function waitForMailedCode(
  email: string,
  kind: 'confirmation' | 'reset' | 'invite',
  mailCount = 1,
) {
  const pattern = new RegExp(`^.*Your ${kind} code: (\\S+).*$`, 's');
  const mail = await waitForMail(email, pattern, mailCount);
  return mail.text.replace(pattern, '$1');
}

export function getAppLink(mail: RecordedMail) {
  const link = mail.text.match(/app:\/\/\S+/)?.[0];
  if (!link) {
    throw new Error(`Mail "${mail.subject}" has no app:// link`);
  }
  return link;
}

/** Runs the real reminder job, which can skip a traveler who has recently saved a trip. */
export async function sendWeeklyReminder(email: string) {
  await callApi('POST', '/dev/reminders', { body: { email } });
  return waitForMail(email, /app:\/\/trip\/new/);
}
