import '@expo/metro-runtime';
import '../global.css';
import './browser.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { browserDevice } from './browser/browser-device';
import { createBrowserServices } from './browser/browser-services';
import { DevFrame } from './panel/DevFrame';

const services = createBrowserServices(browserDevice);

// Browser tests read and change the simulated phone through this global.
Object.assign(globalThis, { device: browserDevice });

registerRootComponent(() => createElement(DevFrame, { services, device: browserDevice }));
