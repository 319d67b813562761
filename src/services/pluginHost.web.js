/** What src/plugin/panelBridge.js hands to the panel's frame, or null when standalone. */
export const pluginHost = window.frameElement?.twinlayerHost ?? null;
