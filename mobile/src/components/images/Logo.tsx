import { StyleSheet, View } from 'react-native';

import { firstCharacter } from '@quietword/contract';
import { Image } from 'expo-image';

import { usePhoto } from '@hooks/usePhoto';

import Text from '@components/text/Text';

import { palette, sizes } from '@util/theme';

import type { ReactElement } from 'react';

interface LogoProps {
    name: string;
    url?: string | null;
    size?: number;
}

/** A place's logo, or the first letter of a name. */
export default function Logo({ name, url = null, size = sizes.logo }: LogoProps): ReactElement {
    const initial = (
        <Text variant={size > sizes.target ? 'title' : 'name'} tone='deepAccent' maxFontSizeMultiplier={1}>
            {firstCharacter(name).toUpperCase()}
        </Text>
    );

    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
            {url === null ? initial : <Picture url={url} meanwhile={initial} />}
        </View>
    );
}

function Picture({ url, meanwhile }: { url: string; meanwhile: ReactElement }): ReactElement {
    const photo = usePhoto(url);

    return photo ? (
        <Image source={photo} accessibilityLabel='' cachePolicy='memory' style={StyleSheet.absoluteFill} />
    ) : (
        meanwhile
    );
}

const styles = StyleSheet.create({
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: '50%',
        backgroundColor: palette.accentWash
    }
});
