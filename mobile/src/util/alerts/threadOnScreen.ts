import { navigationRef } from '../navigation/navigate';

import type { ScreenParams } from '../navigation/screenMap';

export function threadOnScreen(): string | undefined {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    return route?.name === 'Thread' ? (route.params as ScreenParams['Thread']).feedbackId : undefined;
}
