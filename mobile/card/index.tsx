import { render, type VNode } from 'preact';

import { followArrowKeys } from '@util/accessibility/arrowKeys';
import { restoreSession, useSession } from '@util/account/session';
import { openPage, PAGE_DATA_ID, type PageData, usePage } from '@util/card/page';
import { readIn } from '@util/language/readerLanguage.card';
import { followHistory, goTo, useStack } from '@util/navigation/navigate.card';

import CardPage from './CardPage';
import { followLanguage } from './followLanguage';
import { addMissingMethods, addMissingStorage } from './missingParts';
import { passRefsAsProps, surviveTranslation } from './preactOptions';

/** Answers a tap that came before this script. */
function takeOver(root: HTMLElement): void {
    const all = (role: string): HTMLElement[] => [...root.querySelectorAll<HTMLElement>(`[role=${role}]`)];
    const nameOf = (control: HTMLElement): string | null => control.getAttribute('aria-label') ?? control.textContent;
    const tapped = window.earlyTap;
    const tappedName = tapped && nameOf(tapped);
    const focusedName = root.contains(document.activeElement) && nameOf(document.activeElement as HTMLElement);
    window.earlyTap = null;
    usePage.setState({ earlyScore: all('radio').findIndex((star) => star === tapped) + 1 || null });

    // The elements stay, so that a finger that is down on one still makes a tap. Their texts are written anew.
    for (const element of root.querySelectorAll('*')) if (element.children.length === 0) element.textContent = '';
    render((<CardPage />) as VNode, root);
    if (useStack.getState().hasMoved) return;
    const named = (name: string, ...roles: string[]): HTMLElement | undefined =>
        roles.flatMap(all).find((control) => nameOf(control) === name);
    if (focusedName) named(focusedName, 'radio', 'button')?.focus();
    if (tappedName) named(tappedName, 'button')?.click();
}

/** A push names the thread that it is about. */
function openNotified(): void {
    const feedbackId = new URLSearchParams(location.search).get('thread');
    if (feedbackId && !useStack.getState().hasMoved && useSession.getState().user?.id) goTo('Thread', { feedbackId });
}

async function start(): Promise<void> {
    addMissingMethods();
    addMissingStorage();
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
