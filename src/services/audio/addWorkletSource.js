/** Loads a bundled worklet from its text, so that it needs no address of its own. */
export async function addWorkletSource(context, source) {
  const url = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
  try {
    await context.audioWorklet.addModule(url);
  } finally {
    URL.revokeObjectURL(url);
  }
}
