title: {fr: Vary sosoa et kitoza, en: Vary sosoa with kitoza}
aliases: [kitoza, sabeda]
summary:
  fr: Riz mouillé et lanières de bœuf séché grillées, le petit-déjeuner classique d’Antananarivo.
  en: Soft wet rice with grilled strips of dried beef, the classic Antananarivo breakfast.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
advance:
  hours: 24
  fr: Taillez le bœuf en longues lanières, frottez-les d’ail, de gingembre et de sel et laissez-les sécher sur une grille au réfrigérateur.
  en: Cut the beef into long strips, rub with the garlic, ginger and salt and leave to dry on a rack in the fridge.
art: {vessel: clay, plating: beside, base: porridge white, toppings: [meat dark_brown]}
ingredients:
  - 400 g beef_steak
  - 2 clove garlic | pilé | pounded
  - 10 g ginger | râpé | grated
  - 1 tsp salt
  - 250 g short_grain_rice
  - 1.5 l water
  - 1 tbsp vegetable_oil
steps:
  - fr: Faites bouillir le riz dans l’eau 35 min à feu doux, sans couvrir tout à fait, jusqu’à ce que les grains éclatent dans un liquide blanc.
    en: Boil the rice gently in the water for 35 min, not quite covered, until the grains burst in a white liquid.
  - fr: Pendant ce temps, enduisez le bœuf d’huile et grillez-le 10 min sur la braise ou à la poêle, jusqu’à ce qu’il soit bien brun.
    en: Meanwhile, coat the beef with the oil and grill it over embers or in a pan for 10 min, until well browned.
  - fr: Tapez les lanières au pilon pour les attendrir et posez-les sur le bord des assiettes de riz.
    en: Tap the strips with a pestle to loosen them and rest them on the rim of each plate of rice.
