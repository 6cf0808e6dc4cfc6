import { type ReactElement, useState } from 'react';

import { failedWith } from '@quietword/client/api/ApiError';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';

import Button from '@components/controls/Button';
import ErrorText from '@components/forms/ErrorText';
import NameField from '@components/forms/NameField';
import Notice from '@components/status/Notice';

import type { Claim } from '@quietword/contract';

interface ClaimAddressProps {
    /** The `unconfirmed` refusal that led here. */
    refusal: unknown;
    onClaim: (claim: Claim) => Promise<void>;
}

function triesLeftAfter(refusal: unknown): number | undefined {
    return failedWith(refusal, 'unconfirmed') ? refusal.detail?.limit : undefined;
}

/** The address has an account that never confirmed it. The person names that account, or starts afresh. */
export default function ClaimAddress({ refusal, onClaim }: ClaimAddressProps): ReactElement {
    const { t } = useTranslation();
    const [displayName, setDisplayName] = useState('');
    const open = useAction(() => onClaim({ displayName }), { fields: ['displayName'] });
    const startAfresh = useAction(() => onClaim({ fresh: true }));
    const triesAfterGuess = triesLeftAfter(open.error);
    const canGuess = (triesAfterGuess ?? triesLeftAfter(refusal)) !== 0;

    return (
        <>
            <Notice kind='waiting' icon='help-circle-outline' text={t('common.errors.unconfirmed')} />
            {canGuess && (
                <>
                    <NameField
                        {...open.field('displayName')}
                        value={displayName}
                        onChangeText={setDisplayName}
                        hint={t('claim.nameHint')}
                        error={
                            triesAfterGuess === undefined
                                ? open.fieldError('displayName')
                                : t('claim.wrongName', { n: triesAfterGuess })
                        }
                        onSubmitEditing={() => open.run()}
                    />
                    <ErrorText>{open.errorText}</ErrorText>
                    <Button label={t('claim.open')} onPress={open.run} isBusy={open.isBusy} />
                </>
            )}
            <ErrorText>{startAfresh.errorText}</ErrorText>
            <Button kind='outlined' label={t('claim.fresh')} onPress={startAfresh.run} isBusy={startAfresh.isBusy} />
        </>
    );
}
