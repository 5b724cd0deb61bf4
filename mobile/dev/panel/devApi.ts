import axios from 'axios';
import type { Credentials } from '../previewControls';

export interface DevLogin extends Credentials {
  displayName: string;
  role: string;
}

export interface RecordedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

const httpClient = axios.create({ baseURL: `${import.meta.env.API_URL}/dev` });

export async function fetchLogins(): Promise<DevLogin[]> {
  return (await httpClient.get<DevLogin[]>('/logins')).data;
}

export async function fetchMails(): Promise<RecordedMail[]> {
  return (await httpClient.get<RecordedMail[]>('/mail')).data;
}

export async function sendReminder(email: string): Promise<void> {
  await httpClient.post('/reminders', { email });
}
