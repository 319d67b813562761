// These run in a page before its own scripts.

/** Keeps each error, warning and failed load where it outlasts a reload. */
export function keepFaults() {
  function keep(...parts) {
    const text = parts.map((part) => `${part} ${part?.stack ?? ''}`).join(' ');
    sessionStorage.faults = JSON.stringify([...JSON.parse(sessionStorage.faults ?? '[]'), text]);
  }
  console.error = console.warn = keep;
  const onError = ({ error, message, target }) => keep(error ?? message ?? target.outerHTML);
  window.addEventListener('error', onError, { capture: true });
  window.addEventListener('unhandledrejection', ({ reason }) => keep(reason));

  // The plug-in's panel is a frame that is made from text.
  Object.defineProperty(HTMLIFrameElement.prototype, 'srcdoc', {
    set(html) {
      const script = Object.assign(document.createElement('script'), { text: `(${keepFaults})()` });
      this.setAttribute(
        'srcdoc',
        html.replace('<head>', (head) => head + script.outerHTML)
      );
    },
  });
}

/** Takes each download as the browser is handed it, since MiniBrowser would open a file dialog. */
export function keepDownloads() {
  HTMLAnchorElement.prototype.click = async function keepDownload() {
    const base64 = await window.audioTap.toBase64(await (await fetch(this.href)).blob());
    window.download = { name: this.download, base64 };
  };
}

/** Stands in for react-native-webview's end of the bridge. */
export function keepBridgeMessages() {
  window.toNative = [];
  window.ReactNativeWebView = { postMessage: (text) => window.toNative.push(text) };
}
