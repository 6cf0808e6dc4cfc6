/** For web twins only. */
export const isPhoneBrowser = /Android|iPhone|iPad/.test(navigator.userAgent);
