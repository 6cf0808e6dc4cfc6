import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';

import { space } from '@util/theme';
import { showToast } from '@util/toast';

import { useThreadAction } from './useThreadAction';

import type { Feedback } from '@quietword/contract';
import type { ReactElement } from 'react';

interface TeamActionsProps {
    feedback: Feedback;
}

/** "I'm on it", or taking over, and Handled: for as long as there is something to do. */
export default function TeamActions({ feedback }: TeamActionsProps): ReactElement | null {
    const { id, state, isProblem, needsReply, takenBy, handledAt } = feedback;
    const { t } = useTranslation();
    const { conversations, user } = useAccount();
    const change = useThreadAction(id);
    const take = useAction(
        async () => {
            const winner = await conversations.threads.take(id, takenBy?.userId);
            if (winner && winner.userId !== user.id) showToast(t('thread.lines.taken', { name: winner.displayName }));
        },
        { toastsErrors: true }
    );
    if (state === 'resolved' || handledAt !== null || !(isProblem || needsReply || takenBy)) return null;

    return (
        <View style={styles.actions}>
            {takenBy?.userId !== user.id && (
                <Button
                    // A press that began on "I'm on it" must not end as taking over.
                    key={takenBy?.userId}
                    kind={takenBy ? 'outlined' : 'filled'}
                    label={t(takenBy ? 'thread.takeOver' : 'thread.take')}
                    isBusy={take.isBusy}
                    onPress={take.run}
                    style={styles.action}
                />
            )}
            <Button
                kind='outlined'
                icon='checkmark'
                label={t('thread.handled')}
                isBusy={change.isBusy}
                onPress={() => change.run('handleFeedback')}
                style={styles.action}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: space.xs,
        paddingHorizontal: space.m,
        paddingTop: space.xs
    },
    action: { flexGrow: 1, minWidth: '45%' }
});
