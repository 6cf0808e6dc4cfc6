// Stands in for Google's Maps script, as far as @vis.gl/react-google-maps calls it. It draws no streets.
(() => {
    const { searchParams } = new URL(document.currentScript.src);
    const listeners = new WeakMap();
    const point = (literal) => ({ lat: () => literal.lat, lng: () => literal.lng, toJSON: () => literal });
    const event = {
        addListener(target, name, listener) {
            const entry = { name, listener };
            listeners.set(target, (listeners.get(target) ?? new Set()).add(entry));
            return { remove: () => listeners.get(target)?.delete(entry) };
        },
        clearInstanceListeners: (target) => listeners.delete(target),
        trigger: (target, name, detail) =>
            listeners.get(target)?.forEach((entry) => entry.name === name && entry.listener(detail))
    };

    class Map {
        constructor(div, { center, zoom }) {
            Object.assign(this, { div, center, zoom });
            div.setAttribute('role', 'region');
            div.setAttribute('aria-label', 'Stand-in map');
            // Every tap lands a thousandth of a degree north of the middle.
            div.onclick = ({ target }) =>
                target === div &&
                event.trigger(this, 'click', { latLng: point({ ...this.center, lat: this.center.lat + 0.001 }) });
            if (searchParams.get('key') !== 'sample-key') setTimeout(() => window.gm_authFailure());
        }
        getDiv = () => this.div;
        getCenter = () => point(this.center);
        getZoom = () => this.zoom;
        setOptions() {}
        moveCamera(camera) {
            Object.assign(this, camera);
            setTimeout(() => event.trigger(this, 'idle'));
        }
        fitBounds({ north, south, east, west }) {
            this.moveCamera({ center: { lat: (north + south) / 2, lng: (east + west) / 2 } });
        }
    }

    class AdvancedMarkerElement extends HTMLElement {
        constructor() {
            super();
            this.addEventListener('click', () => this.dispatchEvent(new Event('gmp-click')));
        }
        set map(map) {
            this.style.display = 'inline-block';
            if (map) map.div.append(this);
            else this.remove();
        }
        set content(element) {
            this.replaceChildren(element);
        }
        get content() {
            return this.firstChild;
        }
    }
    customElements.define('gmp-advanced-marker', AdvancedMarkerElement);

    const Settings = { getInstance: () => ({}) };
    const library = { version: '3.62.0', event, Map, AdvancedMarkerElement, Settings };
    Object.assign(window.google.maps, library, { importLibrary: async () => library });
    searchParams
        .get('callback')
        .split('.')
        .reduce((object, name) => object[name], window)();
})();
