import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { space } from '@util/theme';

import Button from './Button';
import ErrorText from './ErrorText';
import Text from './Text';

import type { Action } from '@hooks/useAction';
import type { ReactElement } from 'react';

interface SaveActionsProps {
    save: Action<void>;
    edits: { hasEdits: boolean; discard: () => void };
}

/** The foot of a long form. It also tells of a field's error, which may be out of view. */
export default function SaveActions({ save, edits }: SaveActionsProps): ReactElement {
    const { t } = useTranslation();

    function discard(): void {
        edits.discard();
        save.reset();
    }

    return (
        <View style={styles.actions}>
            <ErrorText>{save.error ? (save.errorText ?? t('common.errors.invalid')) : null}</ErrorText>
            <Button label={t('common.save')} onPress={save.run} isBusy={save.isBusy} />
            {edits.hasEdits && (
                <View>
                    <Text variant='caption' tone='muted' centered>
                        {t('placeForm.unsaved')}
                    </Text>
                    <Button kind='plain' label={t('placeForm.discard')} onPress={discard} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: space.s }
});
