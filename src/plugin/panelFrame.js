/* global PANEL_HTML -- the web app's index.html, put here by the build */
import { openPanelBridge } from './panelBridge.js';

/**
 * The ordinary web app in a frame, which keeps its styles and stores away from the host and from
 * other instances. `srcdoc` gives the frame the host's origin, so that the two can share objects.
 */
export function createPanelFrame(instrument) {
  const base = document.createElement('base');
  base.href = new URL('panel/', import.meta.url).href;

  const frame = document.createElement('iframe');
  frame.title = 'Twinlayer';
  frame.style.cssText = 'display:block;width:844px;height:390px;border:0;background:#050508';
  frame.srcdoc = PANEL_HTML.replace('<head>', () => `<head>${base.outerHTML}`);
  frame.connectTwinlayer = (panelWindow) => {
    const bridge = openPanelBridge(instrument);
    // A page that goes into the back-forward cache comes back with its panel as it was.
    panelWindow.addEventListener('pagehide', ({ persisted }) => persisted || bridge.close());
    return bridge;
  };
  return frame;
}
