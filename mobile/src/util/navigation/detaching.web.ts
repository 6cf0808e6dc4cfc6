/** Detaching means `display: none` here. A list would find its rows 0 high, draw them all and lose its place. */
export const detaching = { detachPreviousScreen: false };
