import { createNavigationContainerRef, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { isValidElement, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { AppProviders } from '../AppProviders';
import { OverlayProvider } from '../components/shared';
import { createTestStore, type TestStore, type TestStoreOptions } from './testStore';

type RenderOptions = TestStoreOptions & {
  /** The screen's route parameters. */
  params?: object;
  /** A store that the test has already prepared. */
  testStore?: TestStore;
};

type RenderedScreen = TestStore & {
  /** The routes that the screen asked to open, oldest first. The screen itself stays mounted. */
  navigations: { name: string; params?: object }[];
  goBack(): void;
  /** False once the screen has gone back. */
  isScreenOpen(): boolean;
};

const TestStack = createNativeStackNavigator();

const EmptyScreen = () => null;

/** Mounts an element, or a screen component with its route props, as the second screen of a stack. */
export function renderScreen(
  screen: ReactElement | ((props: never) => ReactNode),
  options: RenderOptions = {},
): RenderedScreen {
  const testStore = options.testStore ?? createTestStore(options);
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const navigations: RenderedScreen['navigations'] = [];
  const component = isValidElement(screen) ? () => screen : (screen as ComponentType);

  render(
    <AppProviders adapters={testStore.adapters} store={testStore.store}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Screen', params: options.params }] }}
        onUnhandledAction={({ payload }) => {
          const { name, params } = payload as RenderedScreen['navigations'][number];
          navigations.push({ name, params });
        }}
      >
        <OverlayProvider>
          <TestStack.Navigator screenOptions={{ headerShown: false }}>
            <TestStack.Screen name="Previous" component={EmptyScreen} />
            <TestStack.Screen name="Screen" component={component} />
          </TestStack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </AppProviders>,
  );

  return {
    ...testStore,
    navigations,
    goBack: () => navigationRef.goBack(),
    isScreenOpen: () => navigationRef.getCurrentRoute()?.name === 'Screen',
  };
}
