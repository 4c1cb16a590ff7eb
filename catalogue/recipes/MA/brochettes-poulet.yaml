title: {fr: Brochettes de poulet à la chermoula, en: Chermoula chicken skewers}
aliases: [qotban djaj, pinchitos de poulet, قطبان الدجاج]
summary:
  fr: Brochettes jaunes de curcuma et de citron, servies le soir dans les snacks avec tomate et oignon.
  en: Skewers yellow with turmeric and lemon, served in the evening at snack bars with tomato and onion.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
goes_with: [ma-frites, ma-taktouka]
starch: {side: ma-pain-rond, dish: {fr: Brochettes de poulet à la chermoula, en: Chermoula chicken skewers}, alternatives: [dz-baguette, ma-frites]}
art: {vessel: plate, plating: beside, base: loaf, toppings: [skewer gold, tomato, lime yellow]}
ingredients:
  - 600 g chicken_breast | en cubes | cubed
  - 2 clove garlic | écrasé | crushed
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 lemon
  - 1 tsp turmeric
  - 1 tsp paprika
  - 1 tsp cumin
  - 2 tbsp olive_oil
  - 3 tomato
  - 1 red_onion
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Enrobez le poulet d’ail, de coriandre, de curcuma, de paprika, de cumin, d’huile, de sel et de la moitié du jus de citron. Laissez-le 10 min.
    en: Coat the chicken in the garlic, coriander, turmeric, paprika, cumin, oil, salt and half the lemon juice. Leave it for 10 min.
  - fr: Pendant ce temps, hachez les tomates et l’oignon et assaisonnez-les du reste de citron.
    en: Meanwhile, chop the tomatoes and onion and dress them with the remaining lemon.
  - fr: Embrochez sans serrer et cuisez 10 min sur un gril chaud, face après face, jusqu’à ce que la chair soit blanche à cœur et le jus clair.
    en: Skewer loosely and cook on a hot griddle for 10 min, side after side, until white right through and the juices run clear.
  - fr: Tiédissez le pain sur le gril.
    en: Warm the bread on the griddle.
    for_starch: true
  - fr: Servez les brochettes avec la salade.
    en: Serve the skewers with the salad.
