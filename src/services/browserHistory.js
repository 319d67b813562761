import debounce from 'lodash/debounce.js';
import sumBy from 'lodash/sumBy.js';

/**
 * Makes the browser's Back button close one view. Each open view has a history entry of its own,
 * added as it opens: Chromium's button skips entries that are added with no touch before them.
 */
export function createBrowserHistory(window) {
  const { history } = window;
  /** `{ views, goBack }`, from the lowest layer up. */
  const layers = new Set();

  const countViews = () => sumBy([...layers], 'views');
  const readPosition = () => history.state?.position ?? 0;
  let position = readPosition();

  // Deferred until React has closed what Back asked it to close. A view that the panel's own
  // buttons close leaves its entry for the next one, since going back would cancel a reload.
  const addMissingEntries = debounce(() => {
    while (position < countViews()) history.pushState({ position: ++position }, '');
  }, 0);

  window.addEventListener('popstate', () => {
    const wentBack = readPosition() < position;
    position = readPosition();
    if (!wentBack) return;
    const top = [...layers].findLast(({ views }) => views > 0);
    if (top) top.goBack();
    // Nothing is open, so the user means to leave, past any entries that are left over.
    else history.back();
    addMissingEntries();
  });

  return {
    /** Adds a layer on top, or notes that its count of views has changed. */
    show(layer) {
      layers.add(layer);
      addMissingEntries();
    },
    remove: (layer) => void layers.delete(layer),
  };
}
