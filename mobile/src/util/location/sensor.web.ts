import type { Access } from '@quietword/client/location/presence';
import type { Sensor } from '@quietword/client/location/sensor';

// Safari goes on reporting `prompt` after the user has answered, so the answer is remembered.
let answer: Access = 'not_asked';

function ask(): Promise<Access> {
    return new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
            () => resolve('granted'),
            (error) => resolve(error.code === error.PERMISSION_DENIED ? 'refused' : 'granted'),
            { maximumAge: Infinity, timeout: 1000 }
        )
    );
}

/** expo-location's web watch reports under the browser's id instead of its own, and so loses fixes. */
export const sensor: Sensor = {
    async access(asks) {
        if (!window.isSecureContext) return 'insecure';
        const { state } = await navigator.permissions.query({ name: 'geolocation' });
        if (state !== 'prompt') return state === 'granted' ? 'granted' : 'refused';
        if (asks) answer = await ask();
        return answer;
    },
    watch(onFix, onRefused) {
        const id = navigator.geolocation.watchPosition(
            ({ coords: { latitude, longitude, accuracy } }) =>
                onFix({ lat: latitude, lng: longitude, accuracy, takenAt: Date.now(), mocked: false }),
            // The site may be allowed while the system refuses the browser.
            (error) => error.code === error.PERMISSION_DENIED && onRefused(),
            { enableHighAccuracy: true, maximumAge: 0 }
        );
        return () => navigator.geolocation.clearWatch(id);
    }
};
