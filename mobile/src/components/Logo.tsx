import { StyleSheet, View } from 'react-native';

import { firstCharacter } from '@quietword/contract';
import { Image } from 'expo-image';

import { usePhoto } from '@hooks/usePhoto';

import { palette, sizes } from '@util/theme';

import Text from './Text';

import type { ReactElement } from 'react';

interface LogoProps {
    name: string;
    url?: string | null;
    size?: number;
}

/** A place's logo, or the first letter of a name. */
export default function Logo({ name, url = null, size = sizes.logo }: LogoProps): ReactElement {
    const photo = usePhoto(url);

    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
            {photo ? (
                <Image source={photo} alt='' cachePolicy='memory' style={StyleSheet.absoluteFill} />
            ) : (
                <Text variant={size > sizes.target ? 'title' : 'name'} tone='deepAccent' allowFontScaling={false}>
                    {firstCharacter(name).toUpperCase()}
                </Text>
            )}
        </View>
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
