import { useEffect, useRef, useState } from 'react';
import { cleanName } from '../../preset/schema.js';
import { refusalHaptic } from '../../services/haptics.js';
import { refreshLibrary, useLibraryStore } from '../../store/libraryStore.js';
import { usePatchValue } from '../../store/patchStore.js';
import { savePreset } from '../../store/presetSaving.js';
import { findNamesake } from '../../store/presetSearch.js';
import { editSaveForm, resetSaveForm, useSaveFormStore } from '../../store/saveFormStore.js';

/** What Save would do, as far as the library's last reading can tell. */
function foretell(namesake, patchId) {
  if (!namesake) return 'creates';
  return namesake.id === patchId ? 'updates' : 'taken';
}

/** The save sheet's state. `refusal` is the result of the last attempt, if that saved nothing. */
export default function useSaveForm(onSaved) {
  const patchId = usePatchValue('id');
  const patchName = usePatchValue('name');
  const patchCategory = usePatchValue('category');
  const userPresets = useLibraryStore((state) => state.userPresets);
  const name = useSaveFormStore((state) => state.name) ?? patchName;
  const category = useSaveFormStore((state) => state.category) ?? patchCategory;
  const [refusal, setRefusal] = useState(null);
  const isSaving = useRef(false);

  // Reading the library while the name is typed leaves little for the save itself to wait for.
  useEffect(() => void refreshLibrary(), []);

  async function submit(overwriteId) {
    if (isSaving.current) return;
    isSaving.current = true;
    const result = await savePreset({ name, category, overwriteId });
    if (result.outcome === 'saved') {
      resetSaveForm();
      return onSaved();
    }
    isSaving.current = false;
    refusalHaptic();
    setRefusal(result);
  }

  return {
    name,
    category,
    refusal,
    hint: foretell(findNamesake(userPresets, cleanName(name), patchId), patchId),
    setName(typed) {
      editSaveForm({ name: typed });
      setRefusal(null);
    },
    setCategory: (chosen) => editSaveForm({ category: chosen }),
    save: () => submit(),
    overwrite: () => submit(refusal.id),
    dismissRefusal: () => setRefusal(null),
  };
}
