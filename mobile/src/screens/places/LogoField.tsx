import { StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Logo from '@components/images/Logo';
import Line from '@components/layout/Line';

import { photoFiles } from '@util/photos/photoFiles';
import { pickPhoto } from '@util/photos/pickPhoto';

import type { Edits } from '@hooks/useEdits';
import type { PlaceFields } from '@util/places/placeFields';
import type { ReactElement } from 'react';

interface LogoFieldProps {
    edits: Edits<PlaceFields>;
    savedUrl?: string | null;
    error?: string;
}

const SIZE = 60;

export default function LogoField({ edits: { fields, change }, savedUrl, error }: LogoFieldProps): ReactElement {
    const { t } = useTranslation();
    const picked = fields.logo === 'saved' ? null : fields.logo;
    const choose = useAction(async () => {
        const photo = await pickPhoto('library');
        if (typeof photo === 'object') replace(photo);
    });

    function replace(logo: PlaceFields['logo']): void {
        if (picked) photoFiles.discard(picked.uri);
        change({ logo });
    }

    return (
        <View>
            <Line>
                {picked ? (
                    <Image source={photoFiles.addressOf(picked.uri)} accessibilityLabel='' style={styles.logo} />
                ) : (
                    <Logo name={fields.name} url={fields.logo && savedUrl} size={SIZE} />
                )}
                <Button kind='plain' label={t('placeForm.chooseLogo')} onPress={choose.run} isBusy={choose.isBusy} />
                {fields.logo && <Button kind='plain' label={t('placeForm.removeLogo')} onPress={() => replace(null)} />}
            </Line>
            <ErrorText>{choose.errorText ?? error}</ErrorText>
        </View>
    );
}

const styles = StyleSheet.create({
    logo: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 }
});
