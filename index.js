import { registerRootComponent } from 'expo';
import { createApp } from './src/app/createApp.js';

registerRootComponent(createApp({}));
