import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { StyleSheet } from 'react-native';

import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/Button';
import ErrorText from '@components/ErrorText';
import Line from '@components/Line';
import Notice from '@components/Notice';

import { photoFiles } from '@util/photos/photoFiles';
import { type Picked, pickPhoto, recoverPhoto } from '@util/photos/pickPhoto';
import { radii } from '@util/theme';

interface PhotoFieldProps {
    uri: string | null;
    onChange: (changes: { photoUri: string | null }) => void;
}

export default function PhotoField({ uri, onChange }: PhotoFieldProps): ReactElement {
    const { t } = useTranslation();
    const [isDenied, setDenied] = useState(false);

    function take(picked: Picked): void {
        if (picked === 'denied') setDenied(true);
        else if (picked !== 'cancelled') onChange({ photoUri: picked.uri });
    }

    // A browser opens its picker only in the tap itself, so the action is handed a pick that has begun.
    const pick = useAction((picking: Promise<Picked>) => picking.then(take));
    const takeRecovered = useEffectEvent(take);
    useEffect(() => void recoverPhoto().then((picked) => takeRecovered(picked), console.error), []);

    if (uri !== null) {
        const remove = (): void => {
            onChange({ photoUri: null });
            photoFiles.discard(uri);
        };
        return (
            <Line>
                <Image source={{ uri }} alt={t('common.photo')} style={styles.photo} />
                <Button kind='plain' icon='trash-outline' label={t('rate.removePhoto')} onPress={remove} />
            </Line>
        );
    }

    return (
        <>
            {isDenied && <Notice icon='camera-outline' text={t('rate.photoDenied')} />}
            <Line>
                {!isDenied && (
                    <Button
                        kind='plain'
                        icon='camera-outline'
                        label={t('rate.takePhoto')}
                        disabled={pick.isBusy}
                        onPress={() => pick.run(pickPhoto('camera'))}
                    />
                )}
                <Button
                    kind='plain'
                    icon='image-outline'
                    label={t('rate.choosePhoto')}
                    disabled={pick.isBusy}
                    onPress={() => pick.run(pickPhoto('library'))}
                />
            </Line>
            <ErrorText>{pick.errorText}</ErrorText>
        </>
    );
}

const styles = StyleSheet.create({
    photo: { width: 96, height: 96, borderRadius: radii.button }
});
