import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { getApiUrl } from './src/config/api';
import { nativeAdapters } from './src/services/native';
import { createAppStore } from './src/store';
import { startServices } from './src/store/startServices';

void preventAutoHideAsync();

const store = createAppStore(nativeAdapters, getApiUrl());
void startServices(store);

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, store }));
