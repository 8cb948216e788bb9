import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTheme } from 'styled-components/native';

import { CrashScreen } from '@/components/screens/failure/CrashScreen';
import { OnboardingScreen } from '@/components/screens/onboarding/OnboardingScreen';
import { IconButton } from '@/components/ui/Button';
import { onReminderTapped } from '@/services/actions/reminders';
import { useStore } from '@/services/state/store';
import { type } from '@/styles/tokens';
import { strings } from '@/utils/locale/en';
import { findById } from '@/utils/records/collection';
import { linking } from './browserHistory';
import { preloadScreens, screens } from './deferredScreens';
import { Tabs } from './Tabs';

/** @type {ReturnType<typeof createNativeStackNavigator<import('./routes').StackParams>>} */
const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { formatter: () => strings.appName };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.hairline,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}

export function RootNavigator() {
  const isOnboarded = useStore((state) => state.settings.onboarded);
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);

  useEffect(() => preloadScreens(), []);

  useEffect(() => {
    if (!isReady || !isOnboarded) return;
    return onReminderTapped((id) => {
      const product = findById(useStore.getState().products, id);
      if (product) navigation.navigate('Product', { id: product.id });
      else navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    });
  }, [isReady, isOnboarded, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={({ children }) => (
          <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
        )}
        screenOptions={({ navigation: { goBack } }) => ({
          headerShadowVisible: false,
          headerTitleAlign: 'center',
          headerTitleStyle: { ...type.heading, fontWeight: 'normal' },
          headerLeft: () => (
            <IconButton
              glyph={ChevronLeft}
              color="text"
              label={strings.actions.back}
              onPress={() => goBack()}
            />
          ),
        })}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
            <Stack.Screen
              name="Product"
              component={screens.Product}
              // Another product is another screen, and inherits nothing of this one.
              getId={({ params }) => params.id}
              options={{ title: strings.detail.title }}
            />
            <Stack.Screen
              name="Form"
              component={screens.Form}
              options={({ route }) => ({
                title: route.params?.id ? strings.form.editTitle : strings.form.addTitle,
              })}
            />
            <Stack.Screen
              name="Scan"
              component={screens.Scan}
              options={{ title: strings.actions.scan }}
            />
            <Stack.Screen
              name="Locations"
              component={screens.Locations}
              options={{ title: strings.locations.title }}
            />
            <Stack.Screen
              name="Upcoming"
              component={screens.Upcoming}
              options={{ title: strings.reminders.upcoming }}
            />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={{ headerShown: false }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
