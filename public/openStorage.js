// A page's first use of localStorage fetches all of it, and its first use of IndexedDB opens files.
// This spends that time while the page has nothing to do but wait for the app's script.
try {
  const opening = indexedDB.open('twinlayer');
  opening.onsuccess = () => opening.result.close();
  // Creating the database is left to the app, which knows its shape.
  opening.onupgradeneeded = () => opening.transaction.abort();
  opening.onerror = (event) => event.preventDefault();
  localStorage.getItem('settings');
} catch {
  // Storage is forbidden here, which the app reports when it needs it.
}
