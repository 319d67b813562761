import { useEffect, useRef } from 'react';
import { createBrowserHistory } from '../../services/browserHistory.js';
import { pluginHost } from '../../services/pluginHost';

// A frame shares its history with the page around it, which is not ours to change.
const browserHistory = pluginHost ? null : createBrowserHistory(window);

/** Has the browser's Back button call `goBack` while `views` of the caller's are open. */
export default function useBrowserBack(goBack, views = 1) {
  const layer = useRef({});
  useEffect(() => {
    layer.current.goBack = goBack;
  });
  useEffect(() => {
    layer.current.views = views;
    browserHistory?.show(layer.current);
  }, [views]);
  useEffect(() => () => browserHistory?.remove(layer.current), []);
}
