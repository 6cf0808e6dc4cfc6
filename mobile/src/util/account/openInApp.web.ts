import { isPhoneBrowser } from '../device/isPhoneBrowser';

export const openInApp = isPhoneBrowser ? (path: string): void => location.assign(`quietword:/${path}`) : null;
