import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { styled, ThemeProvider } from 'styled-components/native';

import { startApp } from '../services/lifecycle';
import { useStore } from '../services/store';
import { color, themes } from '../styles/themes';
import { RootNavigator } from './navigation/RootNavigator';
import { LoadFailedScreen } from './screens/LoadFailedScreen';
import { FloatingToast } from './Toasts';
import { KeyboardRoot } from './ui/FormPage';
import { Fill } from './ui/layout';
import { useDisplayFont } from './ui/useDisplayFont';

const Ground = styled(Fill)`
  overflow: hidden;
  background-color: ${color('background')};
`;

function Screens() {
  const status = useStore((state) => state.status);
  const hasFont = useDisplayFont();
  if (status === 'loading' || !hasFont) return null;
  return status === 'ready' ? <RootNavigator /> : <LoadFailedScreen />;
}

export function App() {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  useEffect(() => startApp(), []);
  return (
    <ThemeProvider theme={theme}>
      <SafeAreaProvider>
        <KeyboardRoot>
          <Ground>
            <StatusBar style="auto" />
            <Screens />
            <FloatingToast />
          </Ground>
        </KeyboardRoot>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
