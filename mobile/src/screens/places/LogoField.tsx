import { StyleSheet, View } from 'react-native';

import { API_PREFIX } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import Logo from '@components/images/Logo';
import Picture from '@components/images/Picture';
import Line from '@components/layout/Line';

import { call } from '@util/account/session';
import { photoFiles } from '@util/photos/photoFiles';
import { pickLogo } from '@util/places/pickLogo';

import type { Edits } from '@hooks/useEdits';
import type { PlaceFields } from '@util/places/placeFields';
import type { ReactElement } from 'react';

interface LogoFieldProps {
    edits: Edits<PlaceFields>;
    savedUrl?: string | null;
    error?: string;
}

const SIZE = 60;

/** Uploads at once, so that it shows the logo as guests will see it. */
export default function LogoField({ edits: { fields, change }, savedUrl, error }: LogoFieldProps): ReactElement {
    const { t } = useTranslation();
    const { name, logo } = fields;
    const upload = useAction(async (form: FormData) => change({ logo: await call('uploadPhoto', { form }) }));
    const choose = (): void => void pickLogo().then((form) => form && upload.run(form), console.error);

    function preview(): ReactElement {
        if (logo === null || logo === 'saved') return <Logo name={name} url={logo && savedUrl} size={SIZE} />;
        if ('id' in logo) return <Logo name={name} url={`${API_PREFIX}/photos/${logo.id}`} size={SIZE} />;
        return <Picture uri={photoFiles.addressOf(logo.uri)} fit='contain' style={styles.logo} />;
    }

    return (
        <View>
            <Line>
                {preview()}
                <Button kind='plain' label={t('placeForm.chooseLogo')} onPress={choose} isBusy={upload.isBusy} />
                {logo && (
                    <Button kind='plain' label={t('placeForm.removeLogo')} onPress={() => change({ logo: null })} />
                )}
            </Line>
            <ErrorText>{upload.errorText ?? error}</ErrorText>
        </View>
    );
}

const styles = StyleSheet.create({
    logo: { width: SIZE, height: SIZE }
});
