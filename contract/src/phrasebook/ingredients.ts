/** The 14 that food sellers in the EU must declare. */
export const allergens = [
    'peanuts',
    'nuts',
    'gluten',
    'milk',
    'eggs',
    'fish',
    'crustaceans',
    'molluscs',
    'soy',
    'sesame',
    'celery',
    'mustard',
    'sulphites',
    'lupin'
] as const;

export const ingredients = ['meat', 'pork', 'beef', 'alcohol', ...allergens] as const;
type Ingredient = (typeof ingredients)[number];

type Sentence = 'allergy' | 'ask' | 'contains' | 'without';

/** Made of a `food.` sentence and an `item.` word, so that each is translated once. */
export type IngredientKey = `allergy.${(typeof allergens)[number]}` | `${Exclude<Sentence, 'allergy'>}.${Ingredient}`;

export function ingredientPhrases(sentence: Sentence): IngredientKey[] {
    return (sentence === 'allergy' ? allergens : ingredients).map((item) => `${sentence}.${item}` as IngredientKey);
}

export function withIngredientPhrases<Texts extends Record<string, string>>(
    texts: Texts
): Texts & Record<IngredientKey, string> {
    const made = (['allergy', 'ask', 'contains', 'without'] as const).flatMap(ingredientPhrases).map((key) => {
        const [sentence, item] = key.split('.');
        return [key, texts[`food.${sentence}`]?.replace('{{item}}', texts[`item.${item}`] ?? '')];
    });
    return { ...texts, ...(Object.fromEntries(made) as Record<IngredientKey, string>) };
}
