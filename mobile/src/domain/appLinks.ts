export const LINK_PREFIX = 'app://';

export const DETECTED_DAYS_LINK = `${LINK_PREFIX}detected-days`;
export const SETTINGS_LINK = `${LINK_PREFIX}settings`;

export function getDashboardLink(year: number): string {
  return `${LINK_PREFIX}dashboard/${year}`;
}

export function isInviteLink(link: string): boolean {
  return link.startsWith(`${LINK_PREFIX}invite/`);
}
