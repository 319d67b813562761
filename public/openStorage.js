// A page's first use of localStorage fetches all of it, and blocks for longer the larger the library
// is. This spends that time while the page has nothing to do but wait for the app's script.
try {
  localStorage.getItem('settings');
} catch {
  // Storage is forbidden here, which the app reports when it needs it.
}
