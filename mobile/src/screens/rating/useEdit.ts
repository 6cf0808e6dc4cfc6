import { ApiError } from '@quietword/client/api/ApiError';
import { answersAmong, editKey, givenAnswers, type Opinion } from '@quietword/client/rating/draft';
import { keepFeedback } from '@quietword/client/sync/cache';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { type Action, useAction } from '@hooks/useAction';
import { useEdits } from '@hooks/useEdits';

import { call } from '@util/account/session';
import { useReaderLanguage } from '@util/language/readerLanguage';
import { goTo } from '@util/navigation/navigate';
import { photoFiles } from '@util/photos/photoFiles';
import { showToast } from '@util/toast';
import { changesFrom } from '@util/typed/changes';

import { useSendAsMessages } from './useSendAsMessages';

import type { Feedback } from '@quietword/contract';

interface EditedOpinion extends Opinion {
    /** The sent one, or one on this device. */
    photo: 'sent' | { uri: string } | null;
}

interface Edit {
    opinion: EditedOpinion;
    hasEdits: boolean;
    change: (changes: Partial<EditedOpinion>) => void;
    discard: () => void;
    save: Action<void>;
    /** For an edit that came too late. */
    sendAsMessage: Action<void>;
}

async function upload(photo: { uri: string } | null): Promise<string | null> {
    if (!photo) return null;
    const form = await photoFiles.formOf(photo.uri);
    // Saving would otherwise take the sent photo away and put none in its place.
    if (!form) throw new ApiError('invalid', [{ field: 'photo', reason: 'not_image' }]);
    return (await call('uploadPhoto', { form })).id;
}

export function useEdit(feedback: Feedback, questionIds: string[]): Edit {
    const { id: feedbackId, score, answers, opinionType, text, phraseKeys, recommend, photoUrl } = feedback;
    const { t } = useTranslation();
    const { conversations } = useAccount();
    const sendAsMessages = useSendAsMessages();
    const languageHint = useReaderLanguage(({ language }) => language);
    const sentPhoto = photoUrl === null ? null : 'sent';
    const sent: EditedOpinion = { score, answers, opinionType, text, phraseKeys, recommend, photo: sentPhoto };
    const edits = useEdits(editKey(feedbackId), sent);
    const opinion = edits.fields;
    const { photo, ...changes } = changesFrom(sent, opinion);

    function discardPhoto(): void {
        if (photo && photo !== 'sent') photoFiles.discard(photo.uri);
    }

    function discard(): void {
        edits.discard();
        discardPhoto();
    }

    function finish(): void {
        goTo('Thread', { feedbackId });
        discard();
    }

    const save = useAction(async () => {
        const body = {
            score: opinion.score ?? undefined,
            answers: feedback.kind === 'call' ? undefined : givenAnswers(answersAmong(questionIds, opinion.answers)),
            opinionType: opinion.opinionType ?? undefined,
            text: opinion.text,
            phraseKeys: opinion.phraseKeys,
            recommend: opinion.recommend ?? undefined,
            photoId: photo === undefined || photo === 'sent' ? undefined : await upload(photo),
            languageHint
        };
        keepFeedback(conversations.cache, [await call('changeFeedback', { params: { id: feedbackId }, body })]);
        showToast(t('common.saved'));
        finish();
    });

    const sendAsMessage = useAction(async () => {
        await sendAsMessages(feedbackId, {
            ...changes,
            answers: changesFrom(answers, opinion.answers),
            phraseKeys: opinion.phraseKeys.filter((key) => !phraseKeys.includes(key))
        });
        finish();
    });

    return {
        opinion,
        hasEdits: photo !== undefined || Object.keys(changes).length > 0,
        change(more) {
            edits.change(more);
            if (more.photo !== undefined) discardPhoto();
        },
        discard,
        save,
        sendAsMessage
    };
}
