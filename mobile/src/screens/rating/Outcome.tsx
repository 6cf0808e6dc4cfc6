import { type ReactElement, useEffect, useRef } from 'react';

import { StyleSheet, View } from 'react-native';

import { useSpoken } from '@hooks/useSpoken';

import Icon, { type IconName } from '@components/images/Icon';
import Text, { type Tone } from '@components/text/Text';

import { focusOn } from '@util/accessibility/focusOn';
import { space } from '@util/theme';

interface OutcomeProps {
    icon: IconName;
    tone: Tone;
    title: string;
    text?: string;
}

/** Where a submitted rating stands. */
export default function Outcome({ icon, tone, title, text }: OutcomeProps): ReactElement {
    const outcome = useRef<View>(null);
    useSpoken(title);

    useEffect(() => {
        if (outcome.current) focusOn(outcome.current);
    }, []);

    return (
        <View ref={outcome} accessible role='status' tabIndex={-1} style={styles.outcome}>
            <Icon name={icon} size={72} tone={tone} />
            <Text variant='title' centered>
                {title}
            </Text>
            {text !== undefined && (
                <Text tone='muted' centered>
                    {text}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    outcome: { alignItems: 'center', gap: space.s, paddingTop: space.l, outlineStyle: 'solid', outlineWidth: 0 }
});
