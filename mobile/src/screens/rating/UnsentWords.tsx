import { StyleSheet, View } from 'react-native';

import Stars from '@components/images/Stars';
import UserText from '@components/text/UserText';

import { palette, radii, sizes, space } from '@util/theme';

import { type Said, useWords } from './useWords';

import type { ReactElement } from 'react';

interface UnsentWordsProps {
    said: Said;
}

/** A rating or a call that is still on this device, to read or copy. */
export default function UnsentWords({ said }: UnsentWordsProps): ReactElement | null {
    const words = useWords().wordsOf(said);
    if (words === '' && !said.score) return null;

    return (
        <View style={styles.words}>
            {said.score ? <Stars score={said.score} size={sizes.icon} /> : null}
            {words !== '' && <UserText selectable>{words}</UserText>}
        </View>
    );
}

const styles = StyleSheet.create({
    words: { gap: space.s, padding: space.m, borderRadius: radii.card, backgroundColor: palette.wash }
});
