/** Has the page's next launch find `records`, text or JSON by key, where release 1.0.0 kept them. */
export function leaveRecords(page, records) {
  return page.addInitScript((entries) => {
    if (window !== window.top || location.protocol === 'about:' || localStorage.wereLeft) return;
    localStorage.wereLeft = true;
    for (const [key, value] of entries) {
      localStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }, Object.entries(records));
}

/** Makes the page's next launch open with a user preset loaded, and the tour already taken. */
export const startWithPreset = (page, preset, settings) =>
  leaveRecords(page, {
    [`preset:${preset.id}`]: preset,
    settings: { tourDone: true, lastPresetId: preset.id, ...settings },
  });
