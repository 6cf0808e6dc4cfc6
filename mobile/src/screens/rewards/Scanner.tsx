import { type ReactElement, useRef } from 'react';

import { StyleSheet, View } from 'react-native';

import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';

import Text from '@components/text/Text';

import { palette, radii, space } from '@util/theme';

interface ScannerProps {
    hint: string;
    /** Called once, though the camera reports a code for as long as it sees it. */
    onScan: (text: string) => void;
    onFail: () => void;
}

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export default function Scanner({ hint, onScan, onFail }: ScannerProps): ReactElement {
    const hasScanned = useRef(false);

    function scanned({ data }: BarcodeScanningResult): void {
        if (hasScanned.current) return;
        hasScanned.current = true;
        onScan(data);
    }

    return (
        <View style={styles.scanner}>
            <View style={styles.frame}>
                <CameraView
                    barcodeScannerSettings={QR_ONLY}
                    onBarcodeScanned={scanned}
                    onMountError={onFail}
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <Text tone='muted' centered>
                {hint}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    scanner: { alignItems: 'center', gap: space.s },
    frame: {
        width: '100%',
        maxWidth: 320,
        aspectRatio: 1,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: palette.text
    }
});
