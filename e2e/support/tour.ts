import { createRequire } from 'node:module';

import { expect, type Page } from '@playwright/test';

import { cardAt } from './card';
import { test as base } from './chat';
import { mailedLink } from './links';
import { addQuestions, radio } from './rating';
import { button, row } from './screens';
import { newEmail } from './seed';

import type { ScreenName } from '../../mobile/src/util/navigation/screenMap';

// The app's package is CommonJS.
const { screenPaths } = createRequire(import.meta.url)('../../mobile/src/util/navigation/screenMap.ts');

export const VISITORS = ['stranger', 'consumer', 'manager', 'operator'] as const;
type Visitor = (typeof VISITORS)[number];

/** Who visits each screen. A new screen fails the tour until it is listed. */
const STOPS: Record<ScreenName, Visitor[]> = {
    SignIn: ['stranger'],
    SignUp: ['stranger'],
    RequestLink: ['stranger'],
    Privacy: ['stranger'],
    Terms: ['stranger'],
    Join: ['stranger'],
    SignInLink: ['stranger'],
    ChooseRole: ['stranger'],
    Nearby: ['consumer'],
    PlaceDetail: ['consumer'],
    ScanCard: ['consumer'],
    SpotCard: ['consumer'],
    Call: ['consumer'],
    Rate: ['consumer'],
    Thanks: ['consumer'],
    MyFeedback: ['consumer'],
    EditFeedback: ['consumer'],
    Wallet: ['consumer'],
    Inbox: ['manager'],
    Thread: ['consumer', 'manager'],
    MyPlaces: ['manager'],
    NewPlace: ['manager'],
    ManagePlace: ['manager'],
    EditPlace: ['manager'],
    Questionnaire: ['manager'],
    Offers: ['manager'],
    EditOffer: ['manager'],
    Spots: ['manager'],
    Team: ['manager'],
    Reports: ['manager'],
    Redeem: ['manager'],
    PlaceQueue: ['operator'],
    Flags: ['operator'],
    Users: ['operator'],
    Settings: ['consumer'],
    Profile: ['consumer'],
    Email: ['consumer'],
    Password: ['consumer'],
    Notifications: ['consumer'],
    Language: ['consumer'],
    DeleteAccount: ['manager']
};

const tap = (name: string) => (page: Page) => button(page, name).first().click();

/** The steps and dialogs that a screen leads to, in turn. */
const BEYOND: Partial<Record<ScreenName, Record<string, (page: Page) => Promise<void>>>> = {
    Nearby: { 'other places': tap('Somewhere else?') },
    PlaceDetail: { report: tap('Report this place') },
    Rate: { questions: (page) => radio(page, '2 stars').click(), words: tap('Next'), recommend: tap('Next') },
    Wallet: { code: (page) => row(page, 'Free coffee').click() },
    Team: { invitation: tap('Invite someone') },
    Inbox: { filters: tap('Filters') },
    Thread: { replies: tap('More replies') },
    Questionnaire: { bank: tap('Add a ready question') },
    PlaceQueue: { suspend: tap('Suspend') },
    DeleteAccount: { confirm: tap('Delete account') }
};

interface Tour {
    prepare?: (page: Page) => Promise<unknown>;
    inspect: (page: Page, stop: string) => Promise<unknown>;
}

/** `tour` takes a visitor to each of their screens, with data on it. */
export const test = base.extend<{ tour: (visitor: Visitor, tour: Tour) => Promise<void> }>({
    async tour({ server, seed, open, say }, use) {
        const [manager, consumer] = [await seed.manager(), await seed.consumer()];
        const [rated, unrated] = [await seed.place(manager), await seed.place(manager, 'Sample Bakery and Tea Room')];
        await addQuestions(seed, manager, unrated);
        await seed.rating(await seed.consumer(), unrated, { text: 'La sopa estaba fría.' });
        for (const place of [rated, unrated]) await seed.lastAutomaticOffer(manager, place);
        const { feedback } = await seed.rating(consumer, rated);
        const pending = await seed.pendingPlace(await seed.manager(), 'Sample Noodle Bar');
        await seed.call(consumer, 'POST', `/places/${rated.id}/flags`, { reason: 'It has moved.' });
        const sessions = { stranger: null, consumer, manager, operator: await seed.operator() };
        const { code } = await cardAt(seed, manager, unrated);
        const invitation = await seed.call<{ url: string }>(manager, 'POST', `/places/${unrated.id}/invitations`, {});
        const { id: feedbackId, clientId } = feedback;
        const params = { placeId: unrated.id, feedbackId, clientId, offerId: 'new', code, spotCode: code };

        async function goTo(page: Page, screen: ScreenName) {
            if (screen === 'Thread') await say(manager, feedback, 'Sorry about that. Which table are you at?');
            if (screen === 'ChooseRole') return tap('Sign in')(page).then(() => button(page, 'Continue').waitFor());
            if (screen === 'Join') return page.goto(invitation.url);
            if (screen === 'SignInLink') {
                const email = newEmail();
                await seed.call(null, 'POST', '/auth/link', { email });
                return expect(async () => page.goto(await mailedLink(server, email))).toPass();
            }
            return page.goto(server.url + screenPaths[screen].replace(/:(\w+)/g, (_, name) => params[name]));
        }

        await use(async (visitor, { prepare, inspect }) => {
            expect(Object.keys(STOPS).sort()).toEqual(Object.keys(screenPaths).sort());
            const page = await open(sessions[visitor]);
            await prepare?.(page);
            const settled = async () => {
                await page.getByRole('heading').first().waitFor();
                await page.waitForLoadState('networkidle');
                await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
                return page;
            };
            for (const [screen, visitors] of Object.entries(STOPS) as [ScreenName, Visitor[]][]) {
                if (!visitors.includes(visitor)) continue;
                await goTo(page, screen);
                await inspect(await settled(), screen);
                for (const [name, go] of Object.entries(BEYOND[screen] ?? {})) {
                    await go(page);
                    await inspect(await settled(), `${screen}, ${name}`);
                }
            }
        });

        // Other tests share the operator's queues.
        await seed.call(sessions.operator, 'POST', `/places/${pending.id}/review`, { status: 'active' });
        for (const { id } of await seed.list<{ id: string }>(sessions.operator, '/operator/flags'))
            await seed.call(sessions.operator, 'POST', `/operator/flags/${id}/dismiss`);
    }
});
