import { type ReactElement, useRef, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { dropFeedback } from '@quietword/client/sync/cache';
import { type Feedback, sideOf } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';
import { useCaughtFocus } from '@hooks/useCaughtFocus';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';
import Line from '@components/layout/Line';
import ConfirmSheet from '@components/sheets/ConfirmSheet';

import { call } from '@util/account/session';
import { goTo } from '@util/navigation/navigate';
import { palette, space } from '@util/theme';
import { scalable } from '@util/typeface';

import Standing from './Standing';
import ThreadMenu from './ThreadMenu';
import { useThreadAction } from './useThreadAction';

interface StateBarProps {
    feedback: Feedback;
}

/** The thread's state, and what the user can do about it. */
export default function StateBar({ feedback }: StateBarProps): ReactElement {
    const { t } = useTranslation();
    const { conversations, user } = useAccount();
    const { id, state, blockedByConsumer, blockedByOwner } = feedback;
    const side = sideOf(user);
    const isResolved = state === 'resolved';
    const isChangeable = side === 'consumer' && state === 'new';
    const mayReopen = side !== null && !blockedByConsumer && !blockedByOwner;
    const [isDeleting, setDeleting] = useState(false);
    const [showsMenu, setShowsMenu] = useState(false);
    const bar = useRef<View>(null);
    useCaughtFocus(bar, String(showsMenu));
    const change = useThreadAction(id);
    const remove = useAction(async () => {
        await call('deleteFeedback', { params: { id } });
        setDeleting(false);
        goTo('MyFeedback');
        dropFeedback(conversations.cache, [id]);
    });

    return (
        <View ref={bar} tabIndex={-1} style={styles.bar}>
            <Line style={styles.line}>
                <Line role='status' style={styles.state}>
                    <Standing feedback={feedback} />
                </Line>
                {isChangeable && (
                    <IconButton
                        icon='create-outline'
                        tone='text'
                        label={t('common.edit')}
                        onPress={() => goTo('EditFeedback', { feedbackId: id })}
                    />
                )}
                {isChangeable && (
                    <IconButton
                        icon='trash-outline'
                        tone='text'
                        label={t('common.delete')}
                        onPress={() => setDeleting(true)}
                    />
                )}
                {(isResolved ? mayReopen : side === 'consumer') && (
                    <Button
                        kind='plain'
                        label={t(isResolved ? 'thread.reopen' : 'thread.resolve')}
                        isBusy={change.isBusy}
                        onPress={() => change.run(isResolved ? 'reopenFeedback' : 'resolveFeedback')}
                    />
                )}
                {side && (
                    <IconButton
                        icon={showsMenu ? 'chevron-up' : 'ellipsis-horizontal'}
                        tone='text'
                        label={t(showsMenu ? 'common.close' : 'thread.more')}
                        onPress={() => setShowsMenu(!showsMenu)}
                    />
                )}
            </Line>
            {side && showsMenu && <ThreadMenu feedback={feedback} side={side} onClose={() => setShowsMenu(false)} />}
            {isDeleting && (
                <ConfirmSheet
                    title={t('thread.deleteTitle')}
                    text={feedback.rewards.length > 0 ? t('thread.deleteText') : undefined}
                    confirmLabel={t('common.delete')}
                    action={remove}
                    onClose={() => setDeleting(false)}
                />
            )}
        </View>
    );
}

/** With less room than this, the buttons go on a line of their own. */
const STATE_WIDTH = 50;

const styles = StyleSheet.create({
    bar: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
    line: { justifyContent: 'flex-end', rowGap: 0, columnGap: 0, paddingStart: space.m, paddingEnd: space.xs },
    state: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(STATE_WIDTH), rowGap: 0, paddingVertical: space.xs }
});
