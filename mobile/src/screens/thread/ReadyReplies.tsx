import { type ReactElement, useState } from 'react';

import { type Feedback, phraseGroup, type PhraseKey, repliesByOpinion } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '@hooks/usePhrase';

import Chip from '@components/Chip';
import ChipGroup from '@components/ChipGroup';
import Sheet from '@components/Sheet';

import { useSend } from './useSend';

interface ReadyRepliesProps {
    feedback: Feedback;
    forOwner: boolean;
    /** The phrases in the thread so far, unsent ones included. */
    said: (string | null | undefined)[];
}

const OWNER_PHRASES: PhraseKey[] = [...phraseGroup('reply'), 'settled.ask'];

function suggestions({ feedback, forOwner, said }: ReadyRepliesProps): PhraseKey[] {
    const isOpen = feedback.state !== 'resolved';
    const latest = said.filter((key) => key?.startsWith('settled.')).at(-1);
    const isAsked = isOpen && latest === 'settled.ask';
    if (!forOwner)
        return isAsked ? ['settled.yes', 'settled.no'] : phraseGroup('guest').slice(0, isOpen ? undefined : 1);
    if (!isOpen) return ['reply.thanks', 'reply.seeYou'];
    const unsaid = repliesByOpinion[feedback.opinionType].filter((key) => !said.includes(key));
    return said.length > 0 && !isAsked ? ['settled.ask', ...unsaid] : unsaid;
}

/** Phrases that one tap sends, and that each side reads in their own language. */
export default function ReadyReplies(props: ReadyRepliesProps): ReactElement {
    const { t } = useTranslation();
    const phrase = usePhrase();
    const send = useSend(props.feedback.id);
    const [showsAll, setShowsAll] = useState(false);

    function chipFor(phraseKey: PhraseKey): ReactElement {
        const choose = (): void => {
            setShowsAll(false);
            void send({ phraseKey });
        };
        return (
            <Chip
                key={phraseKey}
                label={phrase(phraseKey)}
                selected={phraseKey.startsWith('settled.')}
                onPress={choose}
            />
        );
    }

    return (
        <>
            <ChipGroup label={t('thread.readyReplies')} scrolls>
                {suggestions(props).map(chipFor)}
                <Chip icon='ellipsis-horizontal' label={t('thread.moreReplies')} onPress={() => setShowsAll(true)} />
            </ChipGroup>
            {showsAll && (
                <Sheet title={t('thread.readyReplies')} onClose={() => setShowsAll(false)}>
                    <ChipGroup label={t('thread.readyReplies')}>
                        {(props.forOwner ? OWNER_PHRASES : phraseGroup('guest')).map(chipFor)}
                    </ChipGroup>
                </Sheet>
            )}
        </>
    );
}
