import { type ReactElement, useState } from 'react';

import { StyleSheet } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Picture from '@components/images/Picture';
import Line from '@components/layout/Line';
import Notice from '@components/status/Notice';
import Spinner from '@components/status/Spinner';

import { pickPhoto } from '@util/photos/pickPhoto';
import { palette, radii } from '@util/theme';

import type { PhotoSource, Picked } from '@util/photos/photoRules';

interface PhotoFieldProps {
    /** A sent photo has no `uri` until it has been fetched. */
    photo: { uri: string | undefined } | null;
    onChange: (uri: string | null) => void;
    onPicking?: (isPicking: boolean) => void;
}

export default function PhotoField({ photo, onChange, onPicking }: PhotoFieldProps): ReactElement {
    const { t } = useTranslation();
    const [isDenied, setDenied] = useState(false);

    const take = useAction(async (picking: Promise<Picked>) => {
        const picked = await picking.finally(() => onPicking?.(false));
        if (picked === 'denied') setDenied(true);
        else if (picked !== 'cancelled') onChange(picked.uri);
    });

    // A browser opens its picker only in the tap itself, so the action is handed a pick that has begun.
    function pick(source: PhotoSource): void {
        if (take.isBusy) return;
        onPicking?.(true);
        take.run(pickPhoto(source));
    }

    // The last button stays mounted, so that the focus has somewhere to be when a photo comes or goes.
    return (
        <>
            {isDenied && !photo && <Notice icon='camera-outline' text={t('rate.photoDenied')} />}
            <Line>
                {photo && <Picture uri={photo.uri} label={t('common.photo')} style={styles.photo} />}
                {!photo && !isDenied && (
                    <Button
                        kind='plain'
                        icon='camera-outline'
                        label={t('rate.takePhoto')}
                        onPress={() => pick('camera')}
                    />
                )}
                <Button
                    kind='plain'
                    icon={photo ? 'trash-outline' : 'image-outline'}
                    label={t(photo ? 'rate.removePhoto' : 'rate.choosePhoto')}
                    onPress={() => (photo ? onChange(null) : pick('library'))}
                />
                {take.isBusy && <Spinner />}
            </Line>
            <ErrorText>{take.errorText}</ErrorText>
        </>
    );
}

const styles = StyleSheet.create({
    photo: { width: 96, height: 96, borderRadius: radii.button, backgroundColor: palette.wash }
});
