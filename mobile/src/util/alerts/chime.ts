// For web twins only.

const CHIME = { hertz: [880, 1175], volume: 0.3, apart: 0.18, seconds: 0.8 };
let audio: AudioContext | undefined;

/** Safari sounds only a context that was started within a tap. */
export function prepareChime(): AudioContext {
    audio ??= new AudioContext();
    void audio.resume();
    return audio;
}

export function chime(): void {
    const context = prepareChime();
    const start = context.currentTime;
    const tone = new OscillatorNode(context);
    CHIME.hertz.forEach((hertz, index) => tone.frequency.setValueAtTime(hertz, start + index * CHIME.apart));
    const fade = new GainNode(context);
    fade.gain.setValueAtTime(CHIME.volume, start).exponentialRampToValueAtTime(0.001, start + CHIME.seconds);
    tone.connect(fade).connect(context.destination);
    tone.start();
    tone.stop(start + CHIME.seconds);
}
