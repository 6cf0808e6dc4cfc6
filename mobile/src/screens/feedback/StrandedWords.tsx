import { StyleSheet, View } from 'react-native';

import { strandedKeys } from '@quietword/client/thread/drafts';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@providers/AccountProvider';
import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import Notice from '@components/status/Notice';
import UserText from '@components/text/UserText';

import { palette, space } from '@util/theme';

import type { ReactElement } from 'react';

/** What was written to a thread that is gone. It stays until its writer lets it go. */
export default function StrandedWords(): ReactElement | null {
    const { t } = useTranslation();
    const { drafts } = useAccount();
    const texts = useStore(
        drafts.store,
        useShallow((all) => strandedKeys(all).map((key) => all[key] as string))
    );
    const discard = useAction(
        () => Promise.all(strandedKeys(drafts.store.getState()).map((key) => drafts.save(key, undefined))),
        { toastsErrors: true }
    );
    if (texts.length === 0) return null;

    return (
        <View style={styles.stranded}>
            <Notice kind='bad' icon='alert-circle' text={t('thread.stranded')}>
                {texts.map((text, at) => (
                    <UserText key={at} selectable>
                        {text}
                    </UserText>
                ))}
                <Button kind='outlined' label={t('thanks.discard')} onPress={discard.run} />
            </Notice>
        </View>
    );
}

const styles = StyleSheet.create({
    stranded: { paddingHorizontal: space.m, paddingVertical: space.xs, backgroundColor: palette.white }
});
