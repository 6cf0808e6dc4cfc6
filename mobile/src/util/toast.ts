import { create } from 'zustand';

export const useToast = create<{ text: string | null }>(() => ({ text: null }));

/** A short confirmation or error at the foot of the window. */
export function showToast(text: string): void {
    useToast.setState({ text });
}
