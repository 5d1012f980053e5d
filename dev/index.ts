import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { emulateFontScale } from './fontScale';
import { createBrowserServices } from './services';
import { SimulatorPage } from './simulator/page/SimulatorPage';

if (new URLSearchParams(location.search).has('simulator')) {
  registerRootComponent(SimulatorPage);
} else {
  emulateFontScale();
  const services = createBrowserServices();
  registerRootComponent(() => createElement(App, { services }));
}
