import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings-2';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { AddScreen } from '@/components/screens/add/AddScreen';
import { HomeScreen } from '@/components/screens/home/HomeScreen';
import { Icon } from '@/components/ui/Icon';
import { BelowStatusBar } from '@/components/ui/Page';
import { size, space, type } from '@/styles/tokens';
import { strings } from '@/utils/locale/en';
import { screens } from './deferredScreens';
import { PausedWhenHidden } from './PausedWhenHidden';

/** @type {ReturnType<typeof createBottomTabNavigator<import('./routes').TabParams>>} */
const Tab = createBottomTabNavigator();

const GLYPHS = { Home: House, Inventory: LayoutGrid, Add: CirclePlus, Settings };

export function Tabs() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => (
        <BelowStatusBar>
          <PausedWhenHidden>{children}</PausedWhenHidden>
        </BelowStatusBar>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: strings.tabs[route.name],
        tabBarIcon: ({ focused }) => (
          <Icon glyph={GLYPHS[route.name]} color={focused ? 'accent' : 'muted'} size={24} />
        ),
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...type.tag, fontFamily: 'System' },
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: size.tabBar + bottom,
          paddingTop: space.xs,
          backgroundColor: colors.surface,
        },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Inventory" component={screens.Inventory} />
      <Tab.Screen name="Add" component={AddScreen} />
      <Tab.Screen name="Settings" component={screens.Settings} />
    </Tab.Navigator>
  );
}
