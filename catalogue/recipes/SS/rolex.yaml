title: {fr: Rolex de Djouba, en: Juba rolex}
aliases: [chapati aux œufs]
summary:
  fr: Omelette mince roulée dans un chapati avec tomate et oignon crus, venue d’Ouganda dans les rues de la capitale.
  en: A thin omelette rolled in a chapati with raw tomato and onion, which came from Uganda to the capital’s streets.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
goes_with: [sd-shai-laban]
same_as: ug-rolex
art: {vessel: board, plating: pile, toppings: [roll gold, tomato, onion]}
ingredients:
  - 6 egg
  - 0.5 tsp salt
  - 2 tbsp vegetable_oil
  - 4 chapati
  - 2 tomato | en fines tranches | thinly sliced
  - 1 red_onion | en fins anneaux | in thin rings
steps:
  - fr: Battez les œufs avec le sel. Chauffez un peu d’huile dans une poêle aussi large que les chapatis.
    en: Beat the eggs with the salt. Heat a little of the oil in a pan as wide as the chapatis.
  - fr: Versez une mince couche d’œuf, plaquez un chapati dessus et cuisez 2 min, jusqu’à ce que l’œuf soit pris. Retournez un instant, puis recommencez avec les autres.
    en: Pour in a thin layer of egg, press a chapati on top and cook for 2 min, until the egg has set. Flip briefly, then repeat with the others.
  - fr: Garnissez le côté omelette de tomate et d’oignon rouge et roulez serré.
    en: Cover the omelette side with tomato and red onion and roll up tightly.
