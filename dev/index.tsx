import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';
import { needsPhoneFrame, PhoneFrame } from './PhoneFrame';

registerRootComponent(needsPhoneFrame() ? PhoneFrame : DevApp);
