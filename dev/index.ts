import '@expo/metro-runtime';
import '../global.css';
import './browser.css';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { BROWSER_REDIRECT_PATH } from './addresses';
import { browserDevice } from './browser/browser-device';
import { createBrowserServices } from './browser/browser-services';
import { DevFrame } from './panel/DevFrame';

const services = createBrowserServices(browserDevice);

// Browser tests reach the simulated phone and the API through these globals.
Object.assign(globalThis, { device: browserDevice, serverUrl: services.serverUrl });

// The sign-in pop-up only hands its result to the window that opened it.
if (location.pathname === BROWSER_REDIRECT_PATH) maybeCompleteAuthSession();
else registerRootComponent(() => createElement(DevFrame, { services, device: browserDevice }));
