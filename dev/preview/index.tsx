import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import './preview.css';
import { Preview } from './Preview.tsx';

// Detaches inactive screens, which is the default on a phone.
enableScreens();

registerRootComponent(Preview);
