import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/App';
import { createAppStore } from '../src/store';
import { startServices } from '../src/store/startServices';
import { DemoSignInBar } from './preview/DemoSignInBar';
import { emulateFontScale } from './preview/emulateFontScale';
import { emulateNativeText } from './preview/emulateNativeText';
import { PhoneFrame } from './preview/PhoneFrame';
import { previewConfig } from './preview/previewConfig';
import { standInAdapters } from './standIns';

emulateFontScale();
emulateNativeText();

const store = createAppStore(standInAdapters, previewConfig.apiUrl);
void startServices(store);

function Preview(): ReactElement {
  return (
    <PhoneFrame>
      <App adapters={standInAdapters} store={store} />
      <DemoSignInBar store={store} />
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
