import { useEffect, useRef, useState } from 'react';
import { cleanName } from '../../preset/schema.js';
import { refusalHaptic } from '../../services/haptics.js';
import { refreshLibrary, useLibraryStore } from '../../store/libraryStore.js';
import { findNamesake } from '../../store/presetSearch.js';
import { shieldSecondTap } from '../chassis/tapShieldStore.js';

/** Whose the name is, as far as the library's last reading can tell. */
function findOwner(namesake, ownId) {
  if (!namesake) return 'free';
  return namesake.id === ownId ? 'own' : 'taken';
}

/**
 * The state of a NamingForm for the preset `id`. `edit` takes changes to `name` and `category`, and
 * `write` is `savePreset` or its like. `refusal` is the last attempt's result, if that wrote nothing.
 */
export default function useNamingForm({ id, name, category, edit, write, onWritten }) {
  const userPresets = useLibraryStore((state) => state.userPresets);
  const [refusal, setRefusal] = useState(null);
  const isWriting = useRef(false);

  // Reading the library while the name is typed leaves little for the write itself to wait for.
  useEffect(() => void refreshLibrary(), []);

  async function submit(overwriteId) {
    if (isWriting.current) return;
    isWriting.current = true;
    const result = await write({ name, category, overwriteId });
    if (result.outcome === 'saved') return onWritten();
    isWriting.current = false;
    refusalHaptic();
    if (result.outcome === 'collision') shieldSecondTap();
    setRefusal(result);
  }

  return {
    name,
    category,
    refusal,
    owner: findOwner(findNamesake(userPresets, cleanName(name), id), id),
    setName(typed) {
      edit({ name: typed });
      setRefusal(null);
    },
    setCategory: (chosen) => edit({ category: chosen }),
    save: () => submit(),
    overwrite: () => submit(refusal.id),
    dismissRefusal: () => setRefusal(null),
  };
}
