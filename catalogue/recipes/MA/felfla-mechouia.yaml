title: {fr: Poivrons grillés au citron confit, en: Grilled peppers with preserved lemon}
aliases: [felfla mechouia, فلفلة مشوية]
summary:
  fr: Lanières de poivron fumé à l’huile d’olive, une entrée d’été préparée sur les braises du kanoun.
  en: Smoky pepper strips in olive oil, a summer starter made over the brazier.
type: starter
servings: 4
minutes: 45
frequency: everyday
keeps: 3
art: {vessel: enamel, plating: pile, toppings: [pepper green, pepper red, lime yellow]}
ingredients:
  - 3 green_pepper
  - 2 red_pepper
  - 0.5 preserved_lemon | l’écorce, en dés | rind only, diced
  - 1 clove garlic | râpé | grated
  - 0.5 tsp cumin
  - 2 tbsp olive_oil
  - salt
steps:
  - fr: Grillez les poivrons verts et les poivrons rouges 20 min en les tournant, jusqu’à ce qu’ils soient noirs de tous côtés.
    en: Grill the green peppers and red peppers for 20 min, turning, until black all over.
  - fr: Laissez-les reposer 15 min sous un torchon, puis pelez-les sans les rincer et déchirez-les en lanières.
    en: Let them sweat under a tea towel for 15 min, then peel without rinsing and tear into strips.
  - fr: Assaisonnez d’ail, de cumin, d’huile et d’un rien de sel, et parsemez de citron confit.
    en: Dress with the garlic, cumin, oil and a touch of salt, and dot with the preserved lemon.
