import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { isSecondTap } from '@/components/ui/doubleTap';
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

/**
 * A screen's main button lies where the tab bar then appears, which must not get half of a double tap.
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarButtonProps} props
 */
const TabButton = ({ onPress, ...props }) => (
  <PlatformPressable
    {...props}
    onPress={(event) => isSecondTap(/** @type {any} */ (event)) || onPress?.(event)}
  />
);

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
        tabBarButton: TabButton,
        // A long name, such as Einstellungen, takes room from the short ones.
        tabBarItemStyle: { flexBasis: 'auto' },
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
