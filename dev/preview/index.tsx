import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import './preview.css';
import { Preview } from './Preview.tsx';

registerRootComponent(Preview);
