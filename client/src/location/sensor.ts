import type { Access, Fix } from './presence';

export interface Sensor {
    /** Shows the system's prompt only when `asks` is set. */
    access(asks: boolean): Promise<Access>;
    /** Returns the way to stop. */
    watch(onFix: (fix: Fix) => void, onRefused: () => void): () => void;
    openSettings?: () => Promise<void>;
}
