import { webViewLink } from './webViewLink.js';

export const openAudioHost = () => webViewLink;
