import BrowserScreen from './BrowserScreen.js';
import EffectsScreen from './EffectsScreen.js';
import EnvelopesScreen from './EnvelopesScreen.js';
import FiltersScreen from './FiltersScreen.js';
import LayersScreen from './LayersScreen.js';
import LfosScreen from './LfosScreen.js';
import MainPanelScreen from './MainPanelScreen.js';
import MatrixScreen from './MatrixScreen.js';
import OscillatorsScreen from './OscillatorsScreen.js';
import SaveScreen from './SaveScreen.js';
import SequencerScreen from './SequencerScreen.js';
import SettingsScreen from './SettingsScreen.js';
import TourScreen from './TourScreen.js';
import TweaksScreen from './TweaksScreen.js';

export const HOME_ROUTE = 'MainPanel';

/** `editsLayer` shows the header's layer selector. An `isOverlay` leaves what is under it in view. */
export const ROUTES = {
  MainPanel: { component: MainPanelScreen, editsLayer: true },
  Layers: { component: LayersScreen, editsLayer: true },
  Oscillators: { component: OscillatorsScreen, editsLayer: true },
  Filters: { component: FiltersScreen, editsLayer: true },
  Envelopes: { component: EnvelopesScreen, editsLayer: true },
  Lfos: { component: LfosScreen, editsLayer: true },
  Matrix: { component: MatrixScreen, editsLayer: true },
  Sequencer: { component: SequencerScreen },
  Effects: { component: EffectsScreen },
  Tweaks: { component: TweaksScreen },
  Browser: { component: BrowserScreen },
  Settings: { component: SettingsScreen },
  Save: { component: SaveScreen, isOverlay: true },
  Tour: { component: TourScreen, isOverlay: true },
};
