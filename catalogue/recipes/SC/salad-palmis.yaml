title: {fr: Salad palmis, en: Palm heart salad}
aliases: [salade du millionnaire, millionaire’s salad]
summary:
  fr: Cœur de palmier en fins copeaux au citron vert, l’entrée des repas de noces.
  en: Finely shaved palm heart with lime, the starter at wedding meals.
type: starter
servings: 4
minutes: 25
frequency: rare
occasions: [ceremony]
keeps: 0
art: {vessel: leaf, plating: pool, base: salad cream, toppings: [tomato, lime]}
ingredients:
  - 400 g palm_heart | de culture, en conserve | farmed, tinned
  - 0.5 onion
  - 1 tomato
  - 2 lime
  - 2 tbsp vegetable_oil
  - 2 pinch black_pepper
  - salt
steps:
  - fr: Rincez les cœurs de palmier, séchez-les et taillez-les en allumettes très fines.
    en: Rinse the palm hearts, dry them and cut into very fine matchsticks.
  - fr: Émincez l’oignon et laissez-le s’adoucir 10 min dans le jus des citrons verts avec du sel et le poivre.
    en: Slice the onion and let it mellow for 10 min in the lime juice with salt and the pepper.
  - fr: Ajoutez l’huile et le palmier, soulevez délicatement et entourez de tomate en lamelles.
    en: Add the oil and palm heart, lift gently to mix and surround with slivers of tomato.
