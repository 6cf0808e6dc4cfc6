import { type ReactElement, useState } from 'react';

import { StyleSheet } from 'react-native';

import { dropFeedback } from '@quietword/client/sync/cache';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';
import Line from '@components/layout/Line';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import StateTag from '@components/status/StateTag';
import UserText from '@components/text/UserText';

import { call } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';
import { palette, space } from '@util/theme';

import { useThreadAction } from './useThreadAction';

import type { Feedback } from '@quietword/contract';

interface StateBarProps {
    feedback: Feedback;
}

/** The thread's state, and what the user can do about it. */
export default function StateBar({ feedback }: StateBarProps): ReactElement {
    const { t } = useTranslation();
    const { conversations, user } = useAccount();
    const { id, state } = feedback;
    const isAuthor = user.role === 'consumer';
    const isResolved = state === 'resolved';
    const [isDeleting, setDeleting] = useState(false);
    const change = useThreadAction(id);
    const remove = useAction(async () => {
        await call('deleteFeedback', { params: { id } });
        setDeleting(false);
        goTo('MyFeedback');
        dropFeedback(conversations.cache, [id]);
    });

    return (
        <Line style={styles.bar}>
            <Line role='status' style={styles.state}>
                <StateTag state={state} />
                {!isAuthor && (
                    <UserText variant='caption' tone='muted' inRow>
                        {feedback.placeName}
                    </UserText>
                )}
            </Line>
            {isAuthor && state === 'new' && (
                <>
                    <IconButton
                        icon='create-outline'
                        label={t('common.edit')}
                        onPress={() => goTo('EditFeedback', { feedbackId: id })}
                    />
                    <IconButton icon='trash-outline' label={t('common.delete')} onPress={() => setDeleting(true)} />
                </>
            )}
            {(isAuthor || (user.role === 'business' && isResolved)) && (
                <Button
                    kind='plain'
                    label={t(isResolved ? 'thread.reopen' : 'thread.resolve')}
                    isBusy={change.isBusy}
                    onPress={() => change.run(isResolved ? 'reopenFeedback' : 'resolveFeedback')}
                />
            )}
            {isDeleting && (
                <ConfirmSheet
                    title={t('thread.deleteTitle')}
                    text={t('thread.deleteText')}
                    confirmLabel={t('common.delete')}
                    action={remove}
                    onClose={() => setDeleting(false)}
                />
            )}
        </Line>
    );
}

const styles = StyleSheet.create({
    bar: {
        justifyContent: 'flex-end',
        rowGap: 0,
        columnGap: 0,
        paddingStart: space.m,
        paddingEnd: space.xs,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: palette.line
    },
    state: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs }
});
