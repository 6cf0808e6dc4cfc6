import { useTranslation } from 'react-i18next';

import TextField from '@components/forms/TextField';

import type { ComponentProps, ReactElement } from 'react';

type EmailFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export default function EmailField(props: EmailFieldProps): ReactElement {
    const { t } = useTranslation();

    return (
        <TextField
            label={t('account.email')}
            inputMode='email'
            autoComplete='username'
            autoCapitalize='none'
            autoCorrect={false}
            enterKeyHint='next'
            {...props}
        />
    );
}
