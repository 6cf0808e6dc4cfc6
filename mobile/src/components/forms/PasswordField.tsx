import { type ReactElement, type Ref, useState } from 'react';

import { limits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import IconButton from '@components/controls/IconButton';

import TextField from './TextField';

import type { TextInput } from 'react-native';

interface PasswordFieldProps {
    label: string;
    value: string;
    onChangeText: (value: string) => void;
    onSubmit: () => void;
    error?: string;
    /** Tells password managers to suggest one. */
    isNew?: boolean;
    ref?: Ref<TextInput>;
}

export default function PasswordField({ onSubmit, isNew, ...field }: PasswordFieldProps): ReactElement {
    const { t } = useTranslation();
    const [isShown, setShown] = useState(false);

    return (
        <TextField
            {...field}
            hint={isNew ? t('account.passwordHint', { limit: limits.shortestPassword }) : undefined}
            secureTextEntry={!isShown}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCapitalize='none'
            autoCorrect={false}
            enterKeyHint='go'
            onSubmitEditing={() => onSubmit()}
            trailing={
                <IconButton
                    icon={isShown ? 'eye-off-outline' : 'eye-outline'}
                    tone='muted'
                    label={t(isShown ? 'account.hidePassword' : 'account.showPassword')}
                    onPress={() => setShown(!isShown)}
                />
            }
        />
    );
}
