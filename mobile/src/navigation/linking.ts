import {
  getStateFromPath,
  getActionFromState,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import { LINK_PREFIX } from '../domain/appLinks';
import type { StackParams } from '../screens/routes';

const LINKING_CONFIG: LinkingOptions<StackParams>['config'] = {
  screens: {
    Tabs: {
      screens: {
        Dashboard: { path: 'dashboard/:year(\\d{4})', parse: { year: Number } },
        Settings: 'settings',
      },
    },
    TripEditor: 'trip/new',
    InviteCode: 'invite/:code([A-Za-z0-9]{8})',
    DetectedDays: 'detected-days',
  },
};

/** Returns the action that opens `link` for a traveler, or undefined for an unknown link. */
export function getLinkAction(link: string): NavigationAction | undefined {
  // Any app can send a link, so its query must not become route params.
  const [path] = link.slice(LINK_PREFIX.length).split(/[?#]/);
  const state = link.startsWith(LINK_PREFIX) ? getStateFromPath(path, LINKING_CONFIG) : undefined;
  return state && getActionFromState(state, LINKING_CONFIG);
}
