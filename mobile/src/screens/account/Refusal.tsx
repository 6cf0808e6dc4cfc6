import { failedWith } from '@quietword/client/api/ApiError';

import ErrorText from '@components/forms/ErrorText';

import Suspended from './Suspended';

import type { ReactElement } from 'react';

interface RefusalProps {
    error: unknown;
    text: string | null;
}

/** Why signing in failed. */
export default function Refusal({ error, text }: RefusalProps): ReactElement {
    if (failedWith(error, 'suspended')) return <Suspended reason={error.detail?.suspensionReason} />;
    return <ErrorText>{text}</ErrorText>;
}
