/** Declared by the stylesheet that index.html links, one file per script. */
export const typeface = '"Inter Variable", system-ui, sans-serif';
