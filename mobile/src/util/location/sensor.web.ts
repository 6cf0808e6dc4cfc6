import type { Access } from '@quietword/client/location/presence';
import type { Sensor } from '@quietword/client/location/sensor';

/** An app's own browser may show no prompt and never answer. */
const PROMPT_WAIT_MS = 10_000;

// Safari goes on reporting `prompt` after the user has answered, so the answer is remembered.
let answer: Access = 'not_asked';

function ask(): Promise<void> {
    return new Promise((resolve) => {
        // Silence counts as a yes: the watch that follows then finds nothing, and says so.
        const silence = setTimeout(() => settle('granted'), PROMPT_WAIT_MS);
        function settle(access: Access): void {
            clearTimeout(silence);
            answer = access;
            resolve();
        }
        navigator.geolocation.getCurrentPosition(
            () => settle('granted'),
            (error) => settle(error.code === error.PERMISSION_DENIED ? 'refused' : 'granted'),
            { maximumAge: Infinity, timeout: 1000 }
        );
    });
}

/** Safari before 16, and some apps' own browsers, can't tell without asking. */
async function permission(): Promise<PermissionState> {
    try {
        return (await navigator.permissions.query({ name: 'geolocation' })).state;
    } catch {
        return 'prompt';
    }
}

/** expo-location's web watch reports under the browser's id instead of its own, and so loses fixes. */
export const sensor: Sensor = {
    async access(asks) {
        if (!window.isSecureContext) return 'insecure';
        if (!navigator.geolocation) return 'services_off';
        const state = await permission();
        if (state !== 'prompt') return state === 'granted' ? 'granted' : 'refused';
        if (asks) await ask();
        return answer;
    },
    watch(onFix, onRefused) {
        const id = navigator.geolocation.watchPosition(
            ({ coords: { latitude, longitude, accuracy } }) =>
                onFix({ lat: latitude, lng: longitude, accuracy, takenAt: Date.now(), mocked: false }),
            // The site may be allowed while the system refuses the browser.
            (error) => {
                if (error.code !== error.PERMISSION_DENIED) return;
                answer = 'refused';
                onRefused();
            },
            { enableHighAccuracy: true, maximumAge: 0 }
        );
        return () => navigator.geolocation.clearWatch(id);
    }
};
