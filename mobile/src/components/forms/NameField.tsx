import { useTranslation } from 'react-i18next';

import TextField from './TextField';

import type { ComponentProps, ReactElement } from 'react';

type NameFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

/** The user's display name. */
export default function NameField(props: NameFieldProps): ReactElement {
    const { t } = useTranslation();

    return (
        <TextField
            label={t('account.name')}
            hint={t('account.nameHint')}
            autoComplete='name'
            autoCapitalize='words'
            autoCorrect={false}
            {...props}
        />
    );
}
