import account from './account.json';
import alerts from './alerts.json';
import card from './card.json';
import common from './common.json';
import language from './language.json';
import nearby from './nearby.json';
import operator from './operator.json';
import places from './places.json';
import prompts from './prompts.json';
import rating from './rating.json';
import reports from './reports.json';
import rewards from './rewards.json';
import spots from './spots.json';
import team from './team.json';
import thread from './thread.json';

export const english = {
    ...common,
    ...account,
    ...operator,
    ...alerts,
    ...team,
    ...language,
    ...nearby,
    ...places,
    ...rating,
    ...rewards,
    ...thread,
    ...spots,
    ...reports,
    ...card,
    ...prompts
};
