const GROUPS: Record<string, string> = { radio: 'radiogroup', tab: 'tablist' };

function stepOf(key: string, group: Element): number | undefined {
    const ahead = getComputedStyle(group).direction === 'rtl' ? -1 : 1;
    return { ArrowRight: ahead, ArrowLeft: -ahead, ArrowDown: 1, ArrowUp: -1 }[key];
}

/**
 * Lets the arrow keys move through any radio group or tab list, as they do in the browser's own controls.
 * They move only the focus, since choosing a star or an answer may also leave the screen.
 */
export function followArrowKeys(): void {
    document.addEventListener('keydown', (event) => {
        const focused = event.target as HTMLElement;
        const role = focused.getAttribute('role') ?? '';
        const group = GROUPS[role] && focused.closest(`[role=${GROUPS[role]}]`);
        const step = group && stepOf(event.key, group);
        if (!step || event.altKey || event.ctrlKey || event.metaKey) return;
        event.preventDefault();
        const members = [...group.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`)];
        members.at((members.indexOf(focused) + step) % members.length)?.focus();
    });
}
