// This stands in the page itself, and remembers the last tap until the page's script can answer it.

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

declare global {
    interface Window {
        /** Null once the page's script has taken over. */
        earlyTap?: HTMLElement | null;
    }
}

export {};
