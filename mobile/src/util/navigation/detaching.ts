/** A phone takes covered screens out of its view tree, as the stack does by default. */
export const detaching = {};
