import { usePermission } from '@util/alerts/permission';
import { useRegistration } from '@util/alerts/registration';

import { useApi } from './useApi';

import type { DeviceStatus } from '@quietword/contract';

/** What the server says of pushes to this device. Undefined without the permission, and until that is known. */
export function useDeviceStatus(): DeviceStatus | undefined {
    const isAllowed = usePermission() === 'granted';
    const isSettled = useRegistration() !== null;
    // Being enabled again after each registration asks afresh.
    const { data } = useApi('getDevice', {}, { enabled: isAllowed && isSettled });
    return isAllowed ? data?.status : undefined;
}
