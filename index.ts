import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createExpoAdapters } from './src/adapters/expoAdapters';
import { createIosAdapters } from './src/adapters/iosAdapters';
import { App } from './src/App';

const adapters = Platform.OS === 'ios' ? createIosAdapters() : createExpoAdapters();

registerRootComponent(() => createElement(App, { adapters }));
