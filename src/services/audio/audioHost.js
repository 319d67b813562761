export { webViewLink as audioHost } from './webViewLink.js';
