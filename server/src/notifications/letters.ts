import {
    type AlertFacts,
    alertLines,
    type AlertReader,
    appPaths,
    fillText,
    isolate,
    type ThreadAlert
} from '@quietword/contract';

import type { Notice } from './announce';
import type { Mail } from './mailer';

export type Letter = Omit<Mail, 'to'>;

export interface ThreadNews extends AlertFacts {
    id: string;
    placeName: string;
    alert: ThreadAlert;
    isProblem: boolean;
}

export interface Stationery extends AlertReader {
    publicUrl: string;
    /** Anyone could have typed an unconfirmed address, so it is sent no name, label or reason that someone worded. */
    isConfirmed: boolean;
}

export const THREADS_PER_MAIL = 10;

function letter(subject: string, paragraphs: string[], { phrasebook }: Stationery): Letter {
    return { subject, text: `${[...paragraphs, phrasebook['mail.turnOff']].join('\n\n')}\n` };
}

function about(placeName: string | null, text: string, { isConfirmed }: Stationery): string {
    return placeName && isConfirmed ? `${isolate(placeName)}: ${text}` : text;
}

/** Names the place and what happened, and never what anyone wrote. The weightiest thread comes first. */
export function threadLetter(threads: [ThreadNews, ...ThreadNews[]], stationery: Stationery): Letter {
    const { phrasebook, publicUrl, isConfirmed } = stationery;
    function headline(thread: ThreadNews): string {
        const lines = alertLines(thread.alert, { ...thread, spot: isConfirmed ? thread.spot : null }, stationery);
        return about(thread.placeName, lines.join(' – '), stationery);
    }
    const paragraphs = threads
        .slice(0, THREADS_PER_MAIL)
        .map((thread) => `${headline(thread)}\n${phrasebook['mail.open']}\n${publicUrl}${appPaths.thread(thread.id)}`);
    if (threads.length > THREADS_PER_MAIL) {
        paragraphs.push(`${phrasebook['mail.unreadManySubject']}\n${publicUrl}${appPaths.inbox}`);
    }

    const [first] = threads;
    if (first.isProblem && stationery.side === 'business') return letter(headline(first), paragraphs, stationery);
    const subject =
        isConfirmed && threads.every(({ placeName }) => placeName === first.placeName)
            ? fillText(phrasebook['mail.unreadSubject'], { place: isolate(first.placeName) })
            : phrasebook['mail.unreadManySubject'];
    return letter(subject, paragraphs, stationery);
}

export function waitingPlacesLetter(names: [string, ...string[]], stationery: Stationery): Letter {
    const { phrasebook, publicUrl } = stationery;
    const line = (name: string): string => fillText(phrasebook['mail.placeWaiting'], { place: isolate(name) });
    return letter(line(names[0]), [names.map(line).join('\n'), `${publicUrl}${appPaths.placeQueue}`], stationery);
}

export function noticeLetter({ kind, reason }: Notice, placeName: string | null, stationery: Stationery): Letter {
    const { phrasebook, publicUrl } = stationery;
    const subject = about(placeName, phrasebook[`notice.${kind}`], stationery);
    const why =
        reason && stationery.isConfirmed ? [fillText(phrasebook['mail.reason'], { reason: isolate(reason) })] : [];
    return { subject, text: `${[subject, ...why, publicUrl].join('\n\n')}\n` };
}
