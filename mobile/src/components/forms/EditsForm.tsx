import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import Button from '@components/controls/Button';
import Line from '@components/layout/Line';
import ScrollBody from '@components/layout/ScrollBody';
import Tag from '@components/status/Tag';

import { palette, sizes, space } from '@util/theme';

import ErrorText from './ErrorText';

import type { Action } from '@hooks/useAction';
import type { ReactElement, ReactNode } from 'react';

interface EditsFormProps {
    save: Action<void>;
    edits: { hasEdits: boolean; discard: () => void };
    children: ReactNode;
}

/** A long form. Save stays in view, and so does the word that something is unsaved or was refused. */
export default function EditsForm({ save, edits, children }: EditsFormProps): ReactElement {
    const { t } = useTranslation();

    function discard(): void {
        edits.discard();
        save.reset();
    }

    return (
        <>
            <ScrollBody>
                {children}
                {edits.hasEdits && <Button kind='plain' label={t('placeForm.discard')} onPress={discard} />}
            </ScrollBody>
            <View style={styles.foot}>
                <Line style={styles.column}>
                    {save.error ? (
                        <View style={styles.status}>
                            <ErrorText>{save.errorText ?? t('common.errors.invalid')}</ErrorText>
                        </View>
                    ) : (
                        edits.hasEdits && (
                            <View style={styles.status}>
                                <Tag icon='create-outline' tone='waiting' label={t('placeForm.unsaved')} />
                            </View>
                        )
                    )}
                    <Button label={t('common.save')} onPress={save.run} isBusy={save.isBusy} style={styles.save} />
                </Line>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    foot: { paddingVertical: space.s, borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
    column: { alignSelf: 'center', width: '100%', maxWidth: sizes.column, paddingHorizontal: space.m },
    status: { flexGrow: 1, flexBasis: '45%' },
    save: { flexGrow: 1 }
});
