/** Makes the page's next launch open with a user preset loaded, and the tour already taken. */
export function startWithPreset(page, preset, settings) {
  const records = {
    [`preset:${preset.id}`]: preset,
    settings: { tourDone: true, lastPresetId: preset.id, ...settings },
  };
  return page.addInitScript((stored) => {
    for (const [key, record] of Object.entries(stored)) {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(record));
    }
  }, records);
}
