import { appPaths, isolate } from '@quietword/contract';

import { SUBJECTS_PER_MAIL } from './planning';

import type { Mail } from './mailer';
import type { Phrasebook } from '@quietword/contract';

type Letter = Omit<Mail, 'to'>;

export interface ThreadNews {
    id: string;
    placeName: string;
    news: 'feedback' | 'message' | 'reminder';
}

interface Stationery {
    phrases: Phrasebook;
    publicUrl: string;
}

// A function, since `$&` in a replacement string would be read as a pattern.
const naming = (phrase: string, placeName: string): string => phrase.replace('{{place}}', () => isolate(placeName));

function letter(subject: string, paragraphs: string[], phrases: Phrasebook): Letter {
    return { subject, text: `${[...paragraphs, phrases['mail.turnOff']].join('\n\n')}\n` };
}

/** Names the place and what happened, and never what anyone wrote. */
export function threadLetter(threads: [ThreadNews, ...ThreadNews[]], { phrases, publicUrl }: Stationery): Letter {
    const [first] = threads;
    const headline = ({ placeName, news }: ThreadNews): string => `${isolate(placeName)}: ${phrases[`notice.${news}`]}`;
    const paragraphs = threads
        .slice(0, SUBJECTS_PER_MAIL)
        .map((thread) => `${headline(thread)}\n${phrases['mail.open']}\n${publicUrl}${appPaths.thread(thread.id)}`);
    if (threads.length > SUBJECTS_PER_MAIL) {
        paragraphs.push(`${phrases['mail.unreadManySubject']}\n${publicUrl}${appPaths.inbox}`);
    }

    const onePlace = threads.every(({ placeName }) => placeName === first.placeName);
    if (first.news === 'reminder') {
        return letter(onePlace ? headline(first) : phrases['notice.reminder'], paragraphs, phrases);
    }
    const subject = onePlace
        ? naming(phrases['mail.unreadSubject'], first.placeName)
        : phrases['mail.unreadManySubject'];
    return letter(subject, paragraphs, phrases);
}

export function waitingPlacesLetter(names: [string, ...string[]], { phrases, publicUrl }: Stationery): Letter {
    const line = (name: string): string => naming(phrases['mail.placeWaiting'], name);
    return letter(line(names[0]), [names.map(line).join('\n'), `${publicUrl}${appPaths.placeQueue}`], phrases);
}
