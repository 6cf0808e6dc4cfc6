/** Built into the app by the expo-font plugin. The system's fonts fill in the scripts that Inter lacks. */
export const typeface = 'Inter';
