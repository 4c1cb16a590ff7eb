title: {fr: Wali wa nazi et poisson frit, en: Wali wa nazi with fried fish}
aliases: [wali wa nazi, samaki wa kukaanga]
summary:
  fr: Riz au coco et maquereau frit à l’ail et au citron vert, un déjeuner courant sur la côte.
  en: Coconut rice and mackerel fried with garlic and lime, a common lunch on the coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [ke-kachumbari, ke-terere]
art: {vessel: leaf, plating: beside, base: rice, toppings: [fish brown, lime, tomato]}
ingredients:
  - 800 g mackerel | vidés | gutted
  - 4 clove garlic | pilé | crushed
  - 0.5 tsp chilli_powder optional
  - 2 lime
  - 250 ml coconut_milk
  - 350 ml water
  - 300 g rice
  - 3 tbsp vegetable_oil
  - 2 tomato
  - salt
steps:
  - fr: Incisez les maquereaux et garnissez les fentes de l’ail, du piment en poudre et de sel mouillés du jus des citrons verts.
    en: Slash the mackerel and fill the cuts with the garlic, chilli powder and salt moistened with the lime juice.
  - fr: Amenez le lait de coco et l’eau au frémissement en tournant, versez le riz, salez et laissez cuire à couvert 20 min à feu très doux.
    en: Stir the coconut milk and water up to a simmer, add the rice, season and cover over very low heat for 20 min.
  - fr: Épongez les poissons et poêlez-les dans l’huile 5 min par face, jusqu’à ce qu’ils soient brun foncé.
    en: Blot the fish and pan-fry in the oil for 5 min a side, until dark brown.
  - fr: Dressez sur le riz, avec sa croûte du fond et les tomates en rondelles.
    en: Lay on the rice, with its bottom crust and the sliced tomatoes.
