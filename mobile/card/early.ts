// This stands in the page itself, and remembers the last tap until the page's script can answer it.

/** By then the stars are on the screen. */
const WARM_UP_AFTER_MS = 500;

function remember({ target }: Event): void {
    const control = (target as Element).closest<HTMLElement>('[role=radio],[role=button]');
    if (!control || window.earlyTap === null) return;
    window.earlyTap = control;

    const stars = [...document.querySelectorAll<HTMLElement>('[role=radio]')];
    for (const marked of document.querySelectorAll('[data-early]')) marked.removeAttribute('data-early');
    stars.forEach((star, at) => {
        star.setAttribute('aria-checked', String(star === control));
        if (at <= stars.indexOf(control)) star.dataset.early = 'radio';
    });
    control.dataset.early ??= 'button';
}

addEventListener('click', remember);
addEventListener('keydown', (event) => (event.key === 'Enter' || event.key === ' ') && remember(event));

// A browser loads its data for these at their first use, and has nothing else to do while the script is on its way.
setTimeout(() => {
    const { lang } = document.documentElement;
    return [
        new Intl.PluralRules(lang).select(2),
        (2).toLocaleString(lang),
        new Intl.Locale(lang).maximize(),
        ...new Intl.Segmenter().segment(lang)
    ];
}, WARM_UP_AFTER_MS);

declare global {
    interface Window {
        /** Null once the page's script has taken over. */
        earlyTap?: HTMLElement | null;
    }
}

export {};
