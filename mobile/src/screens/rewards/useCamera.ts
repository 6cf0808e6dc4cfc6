import { useState } from 'react';

import { Camera } from 'expo-camera';

import { type Action, useAction } from '@hooks/useAction';

import { prepareScanner } from '@util/rewards/prepareScanner';

interface CameraControls {
    state: 'off' | 'on' | 'unavailable';
    /** Asks for the permission when it is needed. */
    open: Action<void>;
    close: () => void;
    fail: () => void;
}

export function useCamera(): CameraControls {
    const [state, setState] = useState<CameraControls['state']>('off');
    const open = useAction(
        async () => {
            const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareScanner()]);
            setState(granted ? 'on' : 'unavailable');
        },
        { toastsErrors: true }
    );

    return {
        state,
        open,
        close: () => setState((now) => (now === 'on' ? 'off' : now)),
        fail: () => setState('unavailable')
    };
}
