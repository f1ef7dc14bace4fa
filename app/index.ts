import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { phoneParts } from './src/config/phoneParts';

registerRootComponent(createApp(phoneParts));
