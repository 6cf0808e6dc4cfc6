import { Image, type ImageStyle } from 'expo-image';

import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

export interface PictureProps {
    /** Undefined while it is on its way. */
    uri: string | undefined;
    /** The accessible name. Decoration has none. */
    label?: string;
    fit?: 'cover' | 'contain';
    style?: StyleProp<ImageStyle>;
}

/** Kept in memory only, since photos are private. */
export default function Picture({ uri, label = '', fit = 'cover', style }: PictureProps): ReactElement {
    return <Image source={uri} accessibilityLabel={label} contentFit={fit} cachePolicy='memory' style={style} />;
}
