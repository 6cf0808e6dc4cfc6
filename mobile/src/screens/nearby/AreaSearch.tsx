import { type ReactElement, useRef, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import SearchPill from '@components/forms/SearchPill';
import Icon from '@components/images/Icon';
import Row from '@components/lists/Row';
import Spinner from '@components/status/Spinner';
import Text from '@components/text/Text';

import { focusOn } from '@util/accessibility/focusOn';
import { errorText } from '@util/language/errorTexts';
import { space } from '@util/theme';

import type { GeocodeMatch } from '@quietword/contract';

interface AreaSearchProps {
    area: GeocodeMatch | undefined;
    onChange: (area: GeocodeMatch | undefined) => void;
}

/** A city or postal code, in place of a position. */
export default function AreaSearch({ area, onChange }: AreaSearchProps): ReactElement {
    const { t } = useTranslation();
    const [q, setQ] = useState('');
    const matches = useApi('geocode', { query: { q } }, { enabled: q !== '' });
    const frame = useRef<View>(null);

    function choose(match: GeocodeMatch | undefined): void {
        setQ('');
        onChange(match);
        // The control that was used is about to go.
        if (frame.current) focusOn(frame.current);
    }

    return (
        <View ref={frame} role='group' aria-label={t('nearby.area')} tabIndex={-1} style={styles.frame}>
            {area ? (
                <Button
                    kind='plain'
                    icon='create-outline'
                    label={t('nearby.around', { name: area.label })}
                    onPress={() => choose(undefined)}
                />
            ) : (
                <SearchPill label={t('nearby.area')} onSearch={setQ} />
            )}
            {matches.isLoading && <Spinner />}
            <ErrorText>{matches.error && errorText(matches.error)}</ErrorText>
            {matches.data?.items.length === 0 && (
                <Text role='status' tone='muted'>
                    {t('nearby.noArea')}
                </Text>
            )}
            {matches.data?.items.map((match) => (
                <Row
                    key={`${match.label} ${match.lat} ${match.lng}`}
                    title={match.label}
                    leading={<Icon name='location-outline' tone='muted' />}
                    onPress={() => choose(match)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: space.xs, paddingBottom: space.xs, outlineStyle: 'solid', outlineWidth: 0 }
});
