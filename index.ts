import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRoot } from './src/AppRoot';
import { createDeviceServices } from './src/device/createDeviceServices';

void preventAutoHideAsync();
const services = createDeviceServices();
registerRootComponent(() => createElement(AppRoot, { services }));
