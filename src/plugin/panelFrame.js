/* global PANEL_HTML -- the web app's index.html, put here by the build */
import { passKeysToHost } from './hostKeys.js';
import { openPanelBridge } from './panelBridge.js';

const WIDTH_PIXELS = 844;
const HEIGHT_PIXELS = 390;

function writePanelPage() {
  const page = new DOMParser().parseFromString(PANEL_HTML, 'text/html');
  const base = page.createElement('base');
  base.href = new URL('panel/', import.meta.url).href;
  page.head.prepend(base);
  // The icons and the manifest are the standalone app's.
  for (const link of page.querySelectorAll('link')) link.remove();
  // A cross-origin-isolated host loads only what is asked for with CORS.
  for (const script of page.scripts) script.crossOrigin = 'anonymous';
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

/**
 * The ordinary web app in a frame, which keeps its styles and stores away from the host and from
 * other instances. `srcdoc` gives the frame the host's origin, so that the two can share objects.
 */
export function createPanelFrame(instrument) {
  const frame = document.createElement('iframe');
  frame.title = 'Twinlayer';
  frame.width = WIDTH_PIXELS;
  frame.height = HEIGHT_PIXELS;
  frame.style.cssText = `display:block;width:${WIDTH_PIXELS}px;height:${HEIGHT_PIXELS}px;border:0;background:#050508`;
  // WAM has no field for a size. This is how the plug-ins of wam-examples give theirs.
  frame.properties = {
    dataWidth: { type: Number, value: WIDTH_PIXELS },
    dataHeight: { type: Number, value: HEIGHT_PIXELS },
  };
  frame.srcdoc = writePanelPage();
  frame.connectTwinlayer = (panelWindow) => {
    const bridge = openPanelBridge(instrument);
    passKeysToHost(panelWindow, frame);
    // A page that goes into the back-forward cache comes back with its panel as it was.
    panelWindow.addEventListener('pagehide', ({ persisted }) => persisted || bridge.close());
    return bridge;
  };
  return frame;
}
