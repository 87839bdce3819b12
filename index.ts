import '@expo/metro-runtime';

import { startBackground } from '@Background/startBackground';
import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
// Here rather than in a component, since the system also starts the bundle with no screen.
startBackground();
