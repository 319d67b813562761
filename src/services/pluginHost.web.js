/** The bridge from src/plugin/panelBridge.js when this page is a plug-in's panel, or else null. */
export const pluginHost = window.frameElement?.connectTwinlayer?.(window) ?? null;
