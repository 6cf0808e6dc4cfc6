import * as z from 'zod';

import { limits, textLimits } from '../limits';
import { plainRewardCode } from '../rules/rewards';
import { spotKinds } from '../rules/spots';
import { storableText } from '../rules/text';
import { lineOfText } from './fields';

export * from '../rules/spots';

/** A spot as feedback names it. */
export const spotNameSchema = z.object({ kind: z.enum(spotKinds), label: z.string() });
export type SpotName = z.infer<typeof spotNameSchema>;

export const spotSchema = spotNameSchema.extend({ id: z.string(), code: z.string(), url: z.string() });
export type Spot = z.infer<typeof spotSchema>;

/** A card's code has the letters of a reward's, and is read as forgivingly. */
export const spotCodeInput = z.string().max(64).overwrite(storableText).overwrite(plainRewardCode);

export const spotsInput = z.object({
    kind: z.enum(spotKinds),
    /** Each label as it stands, or one text as an owner types it, such as "1-30, Terrace". */
    labels: z.union([
        z.array(lineOfText(textLimits.spotLabel)).min(1).max(limits.spotsPerPlace),
        z.string().max(2 * limits.spotsPerPlace * textLimits.spotLabel)
    ])
});

/** With the code to be replaced, sending it again changes nothing more. */
export const replacementInput = z.object({ code: spotCodeInput.optional() });
