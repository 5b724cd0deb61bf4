import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { TabBar } from '../components/TabBar';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InviteScreen } from '../screens/invite/InviteScreen';
import type { TabParams } from '../screens/routes';
import { ProfessionalSettingsScreen } from '../screens/settings/ProfessionalSettingsScreen';
import { TravelerSettingsScreen } from '../screens/settings/TravelerSettingsScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS = {
  Dashboard: LayoutDashboard,
  Trips: Route,
  Share: Users,
  Clients: Users,
  Invite: MailPlus,
  Settings,
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} iconsByRouteName={TAB_ICONS} />;
}

export function TravelerTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Share" component={ShareScreen} />
      <Tab.Screen name="Settings" component={TravelerSettingsScreen} />
    </Tab.Navigator>
  );
}

export function ProfessionalTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Invite" component={InviteScreen} />
      <Tab.Screen name="Settings" component={ProfessionalSettingsScreen} />
    </Tab.Navigator>
  );
}
