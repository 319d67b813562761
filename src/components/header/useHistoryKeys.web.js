import { useEffect } from 'react';
import { travel } from './travel.js';

function answerKey(event) {
  const isZ =
    event.key?.toLowerCase() === 'z' || (event.code === 'KeyZ' && !/^[ -~]$/.test(event.key));
  if (!isZ || !(event.ctrlKey || event.metaKey) || event.altKey) return;
  // A text field has an undo of its own, and an open dialog is about the patch as it is.
  if (event.target.closest?.('input, textarea, [aria-modal]')) return;
  event.preventDefault();
  travel(event.shiftKey ? 'redo' : 'undo');
}

/** Ctrl or Command with Z undoes, and with Shift too redoes. In other scripts, Z goes by its place. */
export default function useHistoryKeys() {
  useEffect(() => {
    window.addEventListener('keydown', answerKey);
    return () => window.removeEventListener('keydown', answerKey);
  }, []);
}
