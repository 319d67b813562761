import './src/services/audio/prepareEngine.js';
import { registerRootComponent } from 'expo';
import App from './App.js';
import { skipTouchMoves } from './src/services/touchMoves';

skipTouchMoves();
registerRootComponent(App);
