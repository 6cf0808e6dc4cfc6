import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import debounce from 'lodash.debounce';
import { useTranslation } from 'react-i18next';

import IconButton from '@components/controls/IconButton';
import Icon from '@components/images/Icon';

import { palette, radii, space } from '@util/theme';

import Input from './Input';

interface SearchPillProps {
    /** The placeholder and accessible name. */
    label: string;
    /** Called after a pause in typing. It must keep its identity, as a state setter does. */
    onSearch: (text: string) => void;
}

const PAUSE_MS = 250;

export default function SearchPill({ label, onSearch }: SearchPillProps): ReactElement {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const [isFocused, setFocused] = useState(false);
    const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch]);
    // A word that is no longer shown must not go on filtering.
    useEffect(
        () => () => {
            search.cancel();
            onSearch('');
        },
        [search, onSearch]
    );

    function type(next: string): void {
        setText(next);
        search(next.trim());
        if (next === '') search.flush();
    }

    return (
        <View style={[styles.pill, isFocused && styles.focused]}>
            <Icon name='search' tone='muted' />
            <Input
                value={text}
                onChangeText={type}
                onSubmitEditing={search.flush}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                placeholder={label}
                aria-label={label}
                autoCapitalize='none'
                autoCorrect={false}
                enterKeyHint='search'
                style={styles.input}
            />
            {text !== '' && (
                <IconButton icon='close-circle' tone='muted' label={t('common.clearSearch')} onPress={() => type('')} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.s,
        paddingStart: space.m,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: palette.wash,
        backgroundColor: palette.wash
    },
    focused: { borderColor: palette.text },
    input: { flex: 1 }
});
