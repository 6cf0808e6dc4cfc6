import { render, type VNode } from 'preact';

import { followArrowKeys } from '@util/accessibility/arrowKeys';
import { restoreSession, useSession } from '@util/account/session';
import { openPage, PAGE_DATA_ID, type PageData } from '@util/card/page';
import { readIn } from '@util/language/readerLanguage.card';
import { followHistory, goTo, useStack } from '@util/navigation/navigate.card';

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

    // The elements stay, so that a finger that is down on one still makes a tap. Their texts are written anew.
    for (const element of root.querySelectorAll('*')) if (element.children.length === 0) element.textContent = '';
    render((<CardPage />) as VNode, root);
    if (tapped)
        controls()
            .find((control) => nameOf(control) === tapped)
            ?.click();
}

/** A push names the thread that it is about. */
function openNotified(): void {
    const feedbackId = new URLSearchParams(location.search).get('thread');
    if (feedbackId && !useStack.getState().hasMoved && useSession.getState().user?.id) goTo('Thread', { feedbackId });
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
    openNotified();
    takeOver(document.getElementById('root') as HTMLElement);
    await followLanguage();
}

void start();
