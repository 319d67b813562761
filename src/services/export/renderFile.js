import { webViewLink } from '../audio/webViewLink.js';
import { renderInWebView } from './renderInWebView.js';

/** Hermes is far too slow for the engine, so a phone renders in its WebView. */
export const renderFile = (job, options) => renderInWebView(webViewLink, job, options);
