import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { Icon } from '@/components/ui/Icon';
import { BelowStatusBar } from '@/components/ui/Page';
import { useLocale } from '@/components/ui/useLocale';
import { size, space, type } from '@/styles/tokens';
import { PausedWhenHidden } from './platform';
import { needsToasts, TAB_ROUTES } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { ScreenToast } from './Toasts';

/** @type {ReturnType<typeof createBottomTabNavigator<import('./routes').TabParams>>} */
const Tab = createBottomTabNavigator();

export function Tabs() {
  const { words } = useLocale();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children, route }) => (
        <BelowStatusBar>
          <PausedWhenHidden>
            <ScreenBoundary>{children}</ScreenBoundary>
          </PausedWhenHidden>
          {needsToasts(route.name) && <ScreenToast />}
        </BelowStatusBar>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...type.tag, fontFamily: 'System' },
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: size.tabBar + bottom,
          paddingTop: space.xs,
          backgroundColor: colors.surface,
        },
      }}
    >
      {TAB_ROUTES.map(({ name, screen, glyph, title }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: title(words, undefined),
            tabBarIcon: ({ focused }) =>
              glyph && <Icon glyph={glyph} color={focused ? 'accent' : 'muted'} size={24} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
