title: {fr: Miyan kuka et tuwo, en: Miyan kuka with tuwo}
aliases: [miyar kuka, tuwon masara, baobab leaf soup]
summary:
  fr: Sauce haoussa aux feuilles de baobab séchées, servie chaque soir dans le Nord sur une pâte de maïs.
  en: Hausa soup of dried baobab leaves, served nightly in the North over stiff maize tuwo.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: regional
occasions: [suhoor]
keeps: 3
freezes: true
starch: {side: ng-tuwo-masara, dish: {fr: Miyan kuka, en: Miyan kuka}, alternatives: [ng-tuwo-shinkafa, ng-semo, ng-poundo, ng-eba, ng-amala, ng-wheat-swallow]}
art: {vessel: calabash, plating: beside, base: ball white, sauce: smooth dark_green, toppings: [meat], finish: spice}
ingredients:
  - 30 g baobab_leaf_powder
  - 300 g beef | en petits cubes | in small cubes
  - 1 onion
  - 1 scotch_bonnet optional
  - 10 g ginger
  - 1 tbsp soumbala | daddawa | daddawa
  - 1 tbsp palm_oil
  - 1 tbsp ghee optional | man shanu | man shanu
  - 1 l water | pour la sauce | for the soup
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Pilez l’oignon, le piment, le gingembre et le soumbala. Faites-les revenir 5 min avec le bœuf dans l’huile de palme.
    en: Pound the onion, Scotch bonnet, ginger and locust beans. Fry them with the beef in the palm oil for 5 min.
  - fr: Mouillez avec l’eau, salez et laissez cuire 50 min à couvert.
    en: Add the water, season and cook with the lid on for 50 min.
  - fr: Pendant ce temps, mesurez deux volumes d’eau pour un de farine de maïs. Délayez-y à froid le tiers de la farine et portez à ébullition en remuant. Ajoutez le reste en battant et laissez ce tuwo 15 min à feu doux.
    en: Meanwhile, measure two volumes of water to one of maize flour. Mix a third of the flour into it cold and bring to the boil, stirring. Beat in the rest and leave this tuwo over low heat for 15 min.
    for_starch: true
  - fr: Fouettez la poudre de feuilles de baobab dans le bouillon, pincée après pincée, et laissez frémir 7 min ; la sauce devient lisse et glissante.
    en: Whisk the baobab leaf powder into the broth, pinch by pinch, and simmer for 7 min; the soup turns smooth and slippery.
  - fr: Arrosez la sauce de ghee fondu au moment de servir.
    en: Drizzle the soup with the melted ghee as you serve.
