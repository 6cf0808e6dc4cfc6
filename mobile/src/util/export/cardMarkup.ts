import { create } from 'qrcode';

import { palette } from '../theme';

interface Card {
    name: string;
    headline: string;
    invitation: string;
    url: string;
}

/** Scanners need this many blank modules around a code. */
const QUIET_MODULES = 4;

function escaped(text: string): string {
    return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function qrMarkup(url: string): string {
    const { size, data } = create(url).modules;
    const path = Array.from(data, (isDark, at) => (isDark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : ''));
    const side = size + 2 * QUIET_MODULES;
    return `<svg viewBox="${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}" shape-rendering="crispEdges"
        style="width:65mm;height:65mm"><path d="${path.join('')}"/></svg>`;
}

/** The table card as HTML, about A6 in size, with a line to cut along. */
export function cardMarkup({ name, headline, invitation, url }: Card): string {
    return `<div style="box-sizing:border-box;width:105mm;margin:10mm auto;padding:10mm;border:1px dashed ${palette.muted};
        color:${palette.text};font:13pt/1.4 system-ui,sans-serif;text-align:center;overflow-wrap:anywhere">
        <div dir="auto" style="font-size:16pt;font-weight:500">${escaped(name)}</div>
        <div dir="auto" style="font-size:26pt;font-weight:700;color:${palette.accent}">${escaped(headline)}</div>
        ${qrMarkup(url)}
        <div dir="auto">${escaped(invitation)}</div>
    </div>`;
}
