import { Linking, StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useApi } from '@hooks/useApi';
import { useFormats } from '@hooks/useFormats';

import Button from '@components/controls/Button';
import Tag from '@components/status/Tag';

import type { Coordinates } from '@quietword/contract';
import type { ReactElement } from 'react';

interface PinCheckProps {
    address: string;
    pin: Coordinates;
}

/** Few cities reach farther from their middle. */
const SUSPICIOUS_METRES = 30_000;

/** Two ways to tell whether a pin goes with its address. */
export default function PinCheck({ address, pin: { lat, lng } }: PinCheckProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const options = { enabled: address.trim() !== '', staleTime: Infinity };
    const city = useApi('checkPin', { query: { address, lat, lng } }, options).data?.city;
    const isSuspicious = city && city.metres > SUSPICIOUS_METRES;

    return (
        <View style={styles.check}>
            {city && (
                <Tag
                    icon={isSuspicious ? 'warning-outline' : 'location-outline'}
                    tone={isSuspicious ? 'waiting' : 'muted'}
                    label={t('pin.fromCity', { distance: formats.distance(city.metres), city: city.label })}
                />
            )}
            <Button
                kind='plain'
                icon='open-outline'
                label={t('pin.open')}
                onPress={() => void Linking.openURL(`https://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}`)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    check: { alignItems: 'flex-start' }
});
