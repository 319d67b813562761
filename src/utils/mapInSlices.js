const SLICE_MILLISECONDS = 8;

/** Maps a long list, and pauses often enough that keys and frames are not held up. */
export async function mapInSlices(items, convert) {
  const results = [];
  let sliceStart = Date.now();
  for (const [index, item] of items.entries()) {
    results.push(convert(item, index));
    if (Date.now() - sliceStart < SLICE_MILLISECONDS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = Date.now();
  }
  return results;
}
