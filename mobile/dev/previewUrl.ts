/** The `app://` link that launches the app. */
const LINK_PARAMETER = 'link';

/** Shows the app alone at any width, with a phone's status bar, home indicator and safe areas. */
export const SYSTEM_BARS_PARAMETER = 'systemBars';

export function buildDeviceUrl(launchLink: string | null): string {
  const parameters = new URLSearchParams({ [SYSTEM_BARS_PARAMETER]: 'on' });
  if (launchLink !== null) {
    parameters.set(LINK_PARAMETER, launchLink);
  }
  return `/?${parameters}`;
}

/** Removes the link from the address, so that a reload does not open it again. */
export function consumeLaunchLink(): string | null {
  const url = new URL(window.location.href);
  const launchLink = url.searchParams.get(LINK_PARAMETER);
  url.searchParams.delete(LINK_PARAMETER);
  window.history.replaceState(null, '', url);
  return launchLink;
}
