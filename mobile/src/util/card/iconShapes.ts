/** The inside of each icon's SVG, by name. The build has every module add the icons that it names. */
export const iconShapes: Record<string, string> = {};
