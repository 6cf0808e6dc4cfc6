import { type ReactElement, useState } from 'react';

import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTranslation } from 'react-i18next';

import { usePhoto } from '@hooks/usePhoto';

import Touchable from '@components/controls/Touchable';
import Icon from '@components/images/Icon';
import Picture from '@components/images/Picture';
import Sheet from '@components/sheets/Sheet';

import { palette, radii } from '@util/theme';

interface RatingPhotoProps {
    url: string;
}

const PREVIEW_SIZE = 140;
const MOST_OF_WINDOW = 0.72;

/** Small enough to leave the words in view. Its place is kept while it loads, so nothing jumps. */
export default function RatingPhoto({ url }: RatingPhotoProps): ReactElement {
    const { t } = useTranslation();
    const { height } = useWindowDimensions();
    const photo = usePhoto(url);
    const [isLarge, setLarge] = useState(false);

    return (
        <>
            <Touchable
                aria-label={t('thread.openPhoto')}
                disabled={!photo}
                onPress={() => setLarge(true)}
                style={styles.preview}
            >
                {photo ? (
                    <Picture uri={photo} style={StyleSheet.absoluteFill} />
                ) : (
                    <Icon name='image-outline' size={44} tone='muted' />
                )}
            </Touchable>
            {isLarge && (
                <Sheet title={t('common.photo')} onClose={() => setLarge(false)}>
                    <Picture
                        uri={photo}
                        label={t('common.photo')}
                        fit='contain'
                        style={{ width: '100%', height: height * MOST_OF_WINDOW }}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    preview: {
        width: PREVIEW_SIZE,
        height: PREVIEW_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.button,
        backgroundColor: palette.wash
    }
});
