import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppProviders } from './AppProviders';
import { NotificationBanner } from './components/notifications/NotificationBanner';
import { ErrorBoundary, OverlayProvider } from './components/shared';
import { RoleChangePrompt } from './components/sync';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceAdapters } from './services/device';
import type { AppStore } from './store';
import { useAppSelector } from './store/hooks';
import { selectMember, selectSessionStatus } from './store/slices/sessionSlice';
import { createThemedStyles, fontAssets, useNavigationTheme } from './theme';

type AppProps = { adapters: DeviceAdapters; store: AppStore };

function AppContent(): ReactElement | null {
  const styles = useStyles();
  const navigationTheme = useNavigationTheme();
  const direction = useTranslation().i18n.dir();
  const member = useAppSelector(selectMember);
  const sessionStatus = useAppSelector(selectSessionStatus);
  // With a font error, the app runs in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== 'restoring';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <View style={[styles.root, { direction }]}>
      {/* The key discards the screens and their history when the member or the role changes. */}
      <NavigationContainer key={`${member?.id}:${member?.role}`} theme={navigationTheme} direction={direction}>
        <OverlayProvider>
          <RootNavigator />
          {member && <NotificationBanner />}
          {member && <RoleChangePrompt />}
        </OverlayProvider>
      </NavigationContainer>
    </View>
  );
}

export function App({ adapters, store }: AppProps): ReactElement {
  return (
    <AppProviders adapters={adapters} store={store}>
      <ErrorBoundary>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
