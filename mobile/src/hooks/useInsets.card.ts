import type { EdgeInsets } from 'react-native-safe-area-context';

const NONE = { top: 0, right: 0, bottom: 0, left: 0 };

/** The browser keeps the card page clear of the notch and the home bar. */
export const useInsets = (): EdgeInsets => NONE;
