export const palette = {
    accent: '#D42430',
    deepAccent: '#9D0207',
    accentWash: '#FDF0F1',
    text: '#141414',
    muted: '#6D6D6D',
    line: '#D4D4D4',
    wash: '#F0F0F0',
    /** A chosen row, between the white of the others and the wash behind them. */
    selected: '#F7F7F7',
    white: '#FFFFFF',
    resolved: '#1B7A3A',
    resolvedWash: '#EAF6EE',
    waiting: '#8A5A00',
    waitingWash: '#FFF6E0',
    scrim: 'rgba(20, 20, 20, 0.4)'
} as const;

export const typeSizes = { caption: 12, body: 16, button: 18, heading: 20, title: 24, display: 30 } as const;

/** What never scrolls away grows only this much with the reader's text size, which leaves room for the content. */
export const MOST_FRAME_SCALE = 1.6;

export const weights = { regular: '400', medium: '500', bold: '700' } as const;

export const space = { xs: 5, s: 10, m: 15, l: 20, xl: 30 } as const;

export const radii = { button: 10, card: 15, pill: 22 } as const;

export const sizes = {
    target: 44,
    logo: 35,
    tabIcon: 28,
    icon: 20,
    smallIcon: 14,
    rowGap: 2,
    cardInset: 16,
    /** Windows at least this wide get the control panel's layout. */
    wideWindow: 900,
    rail: 220,
    listPane: 400,
    column: 640,
    wideColumn: 1100
} as const;

export const DOUBLE_TAP_MS = 300;

export const raised = { boxShadow: '0 4px 20px rgba(20, 20, 20, 0.16)' } as const;
