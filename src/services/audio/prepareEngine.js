// Imported first, so that the engine warms up on its own thread while the rest of the app loads.
import { synthEngine } from './synthEngine.js';

synthEngine.prepare();
