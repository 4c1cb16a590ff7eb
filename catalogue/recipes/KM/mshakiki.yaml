title: {fr: Mshakiki et manioc grillé, en: Mshakiki with grilled cassava}
aliases: [brochettes comoriennes]
summary:
  fr: Petites brochettes de bœuf au gingembre et manioc passé sur la braise, comme au bord des routes le soir.
  en: Small ginger beef skewers and cassava finished over embers, as by the roadside in the evening.
type: main
meals: [dinner]
servings: 4
minutes: 65
frequency: sometimes
occasions: [iftar]
keeps: 1
goes_with: [km-poutou]
art: {vessel: leaf, plating: beside, base: tubers, toppings: [skewer, lime]}
ingredients:
  - 500 g beef_steak | en petits dés | finely diced
  - 900 g cassava
  - 3 clove garlic
  - 15 g ginger
  - 1 tsp cumin
  - 0.75 tsp salt
  - 1 lime
  - 2 tbsp vegetable_oil
steps:
  - fr: Broyez l’ail et le gingembre avec le cumin, le sel, l’huile et le jus du citron vert. Laissez-y le bœuf 35 min au frais.
    en: Grind the garlic and ginger with the cumin, salt, oil and lime juice. Leave the beef in it for 35 min in the fridge.
  - fr: Pendant ce temps, épluchez le manioc, fendez-le, enlevez le cœur fibreux et faites-le bouillir 25 min à grande eau, jusqu’à ce qu’il soit tendre. Jetez l’eau.
    en: Meanwhile, peel the cassava, split it, take out the fibrous core and boil in plenty of water for 25 min, until tender. Discard the water.
  - fr: Enfilez la viande sur de fines piques et grillez-la 8 min sur des braises vives, le manioc à côté, en retournant le tout jusqu’à ce que les bords noircissent.
    en: Thread the meat on thin sticks and grill over lively embers for 8 min, with the cassava alongside, turning everything until the edges char.
