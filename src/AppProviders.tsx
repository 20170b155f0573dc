import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { FormatProvider } from './i18n';
import { DeviceContext, type DeviceAdapters } from './services/device';
import type { AppStore } from './store';
import { useAppSelector } from './store/hooks';
import { selectAppearance } from './store/slices/preferencesSlice';
import { selectCompany } from './store/slices/sessionSlice';
import { ThemeProvider } from './theme';

type AppProvidersProps = { adapters: DeviceAdapters; store: AppStore; children: ReactNode };

function PreferenceProviders({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  const company = useAppSelector(selectCompany);
  return (
    <ThemeProvider appearance={appearance}>
      <FormatProvider timeZone={company?.time_zone} distanceUnit={company?.distance_unit}>
        {children}
      </FormatProvider>
    </ThemeProvider>
  );
}

/** Every context that sits above navigation. */
export function AppProviders({ adapters, store, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <DeviceContext value={adapters}>
          <StoreProvider store={store}>
            <PreferenceProviders>{children}</PreferenceProviders>
          </StoreProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
