title: {fr: Brochettes de bœuf en baguette, en: Beef skewers in a baguette}
summary:
  fr: Petits dés de bœuf épicés, grillés à la tombée du jour et glissés dans du pain avec de l’oignon citronné.
  en: Small spiced cubes of beef, grilled at dusk and slid into bread with limed onion.
type: main
meals: [dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 1
goes_with: [so-basbaas]
art: {vessel: board, plating: beside, base: baguette, toppings: [skewer, onion, lime]}
ingredients:
  - 550 g beef_steak | en dés de 2 cm | in 2 cm dice
  - 3 clove garlic | pilé | crushed
  - 1 tbsp xawaash
  - 0.75 tsp salt
  - 2 tbsp vegetable_oil
  - 1 red_onion
  - 2 lime
  - 2 tomato
  - 1.5 baguette
steps:
  - fr: Mélangez le bœuf avec l’ail, le xawaash, le sel et l’huile, et laissez-le s’imprégner 30 min au frais.
    en: Toss the beef with the garlic, xawaash, salt and oil, and let it take them up for 30 min in the fridge.
  - fr: Pendant ce temps, allumez les braises. Émincez l’oignon rouge et les tomates et arrosez-les du jus des citrons verts.
    en: Meanwhile, light the coals. Slice the red onion and tomatoes and douse them with the lime juice.
  - fr: Embrochez la viande et grillez-la 8 min tout près du feu, en la tournant par quarts de tour.
    en: Skewer the meat and grill it close to the heat for 8 min, a quarter turn at a time.
  - fr: Refermez un morceau de baguette fendu sur les brochettes, tirez les piques et ajoutez la salade.
    en: Close a split length of baguette round the skewers, pull out the sticks and add the salad.
