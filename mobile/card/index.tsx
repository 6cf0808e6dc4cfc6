import { render, type VNode } from 'preact';

import { followArrowKeys } from '@util/accessibility/arrowKeys';
import { restoreSession } from '@util/account/session';
import { openPage, PAGE_DATA_ID, type PageData } from '@util/card/page';
import { readIn } from '@util/language/readerLanguage.card';
import { followHistory } from '@util/navigation/navigate.card';

import CardPage from './CardPage';
import { followLanguage } from './followLanguage';
import { addMissingMethods } from './methods';
import { passRefsAsProps, surviveTranslation } from './preactOptions';

/** Repeats a tap that came before this script, on the control that now stands in its place. */
function takeOver(root: HTMLElement): void {
    const controls = (): HTMLElement[] => [...root.querySelectorAll<HTMLElement>('[role=radio],[role=button]')];
    const nameOf = (control: HTMLElement): string | null => control.getAttribute('aria-label') ?? control.textContent;
    const tapped = window.earlyTap && nameOf(window.earlyTap);
    window.earlyTap = null;

    render((<CardPage />) as VNode, root);
    for (const control of controls()) delete control.dataset.early;
    if (tapped)
        controls()
            .find((control) => nameOf(control) === tapped)
            ?.click();
}

async function start(): Promise<void> {
    addMissingMethods();
    passRefsAsProps();
    surviveTranslation();
    followArrowKeys();
    followHistory();

    const data = JSON.parse(document.getElementById(PAGE_DATA_ID)?.textContent ?? '') as PageData;
    openPage(data);
    readIn(data.chosenLanguage, data.firstTexts);
    await restoreSession({ allowsVisitor: true });
    takeOver(document.getElementById('root') as HTMLElement);
    await followLanguage();
}

void start();
