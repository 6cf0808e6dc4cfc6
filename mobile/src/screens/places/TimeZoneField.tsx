import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { isTimeZone } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import SearchPill from '@components/forms/SearchPill';
import Row from '@components/lists/Row';
import Sheet from '@components/sheets/Sheet';
import Pending from '@components/status/Pending';
import Text from '@components/text/Text';

import { space } from '@util/theme';
import { asUtc, wallClockOf } from '@util/typed/wallClock';

interface TimeZoneFieldProps {
    value: string;
    onChange: (timeZone: string) => void;
    error?: string;
}

const readable = (timeZone: string): string => timeZone.replaceAll('_', ' ');

export default function TimeZoneField({ value, onChange, error }: TimeZoneFieldProps): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);

    function choose(timeZone: string): void {
        onChange(timeZone);
        setOpen(false);
    }

    return (
        <View role='group' aria-label={t('placeForm.timeZone')} style={styles.field}>
            <Text variant='caption' tone='muted'>
                {t('placeForm.timeZone')}
            </Text>
            <Button kind='outlined' icon='globe-outline' label={readable(value)} onPress={() => setOpen(true)} />
            <ErrorText>{error}</ErrorText>
            <Text variant='caption' tone='muted'>
                {t('placeForm.timeZoneHint')}
            </Text>
            {isOpen && (
                <Sheet title={t('placeForm.timeZone')} onClose={() => setOpen(false)}>
                    <TimeZoneList value={value} onChange={choose} />
                </Sheet>
            )}
        </View>
    );
}

function TimeZoneList({ value, onChange }: TimeZoneFieldProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const now = useNow();
    const [q, setQ] = useState('');
    // Before a word is typed, the zones of the same continent.
    const query = { q: q || value.split('/')[0] };
    const { data, error, refetch } = useApi('findTimeZones', { query }, { keepPrevious: true });
    const clockIn = (timeZone: string): string =>
        formats.time(asUtc(wallClockOf(now, timeZone)).getTime(), {
            weekday: 'short',
            hour: 'numeric',
            minute: '2-digit',
            timeZone: 'UTC'
        });

    return (
        <>
            <SearchPill label={t('placeForm.zoneSearch')} onSearch={setQ} />
            {!data && <Pending error={error} onRetry={refetch} />}
            {data?.items.length === 0 && <Text role='status'>{t('nearby.noArea')}</Text>}
            <View style={styles.rows}>
                {data?.items
                    .filter(({ timeZone }) => isTimeZone(timeZone))
                    .map(({ timeZone, city }) => (
                        <Row
                            key={timeZone}
                            title={readable(timeZone)}
                            selected={timeZone === value}
                            onPress={() => onChange(timeZone)}
                        >
                            <Text variant='caption' tone='muted'>
                                {[clockIn(timeZone), city].filter(Boolean).join(' · ')}
                            </Text>
                        </Row>
                    ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
    rows: { marginHorizontal: -space.m }
});
