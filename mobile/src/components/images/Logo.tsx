import { StyleSheet, View } from 'react-native';

import { firstCharacter } from '@quietword/contract';

import { usePhoto } from '@hooks/usePhoto';

import Text from '@components/text/Text';

import { palette, sizes } from '@util/theme';

import Picture from './Picture';

import type { ReactElement } from 'react';

interface LogoProps {
    name: string;
    url?: string | null;
    size?: number;
}

/** A place's logo, or the first letter of a name. */
export default function Logo({ name, url = null, size = sizes.logo }: LogoProps): ReactElement {
    const initial = (
        <Text variant={size > sizes.target ? 'title' : 'name'} maxFontSizeMultiplier={1}>
            {firstCharacter(name).toUpperCase()}
        </Text>
    );

    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
            {url === null ? initial : <Loaded url={url} meanwhile={initial} />}
        </View>
    );
}

function Loaded({ url, meanwhile }: { url: string; meanwhile: ReactElement }): ReactElement {
    const photo = usePhoto(url);

    return photo ? <Picture uri={photo} fit='contain' style={[StyleSheet.absoluteFill, styles.picture]} /> : meanwhile;
}

const styles = StyleSheet.create({
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: '50%',
        backgroundColor: palette.wash
    },
    picture: { backgroundColor: palette.white }
});
