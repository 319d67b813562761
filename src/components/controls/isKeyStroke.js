import { Platform } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';

/**
 * Whether a gesture's event is a browser's Enter or Space, which accessProps.web.js answers.
 * Android has no such events, but gives their number to every finger after the first.
 */
export const isKeyStroke = ({ pointerType }) =>
  Platform.OS === 'web' && pointerType === PointerType.KEY;
