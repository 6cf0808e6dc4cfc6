import * as z from 'zod';

import { idInput, languageInput } from './fields';

export const titleTranslationInput = z.object({ target: languageInput });

/** Without an id, it is the feedback's own text. `questionId` names a text answer. */
export const translationInput = titleTranslationInput.extend({
    messageId: idInput.optional(),
    questionId: idInput.optional()
});

export const translationSchema = z.object({ text: z.string() });

/** Empty when the operator runs no translator. */
export const translatorSchema = z.object({ languages: z.array(z.string()) });
