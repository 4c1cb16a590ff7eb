title: {fr: Mukeke grillé, en: Grilled mukeke}
aliases: [umukeke, mukeke aux oignons]
summary:
  fr: Le poisson du lac Tanganyika, remplacé ici par du maquereau, grillé et couvert d’oignons comme le dimanche à Bujumbura.
  en: Lake Tanganyika’s prized fish, replaced here by mackerel, grilled and covered with onions as on Sundays in Bujumbura.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
festive: true
frequency: sometimes
keeps: 1
goes_with: [ke-kachumbari]
starch: {side: cd-chikwangue, dish: {fr: Mukeke grillé, en: Grilled mukeke}, alternatives: [rw-ubugali, tz-wali-mweupe]}
art: {vessel: plate, plating: beside, base: sticks, sauce: onion gold, toppings: [fish, lime yellow]}
ingredients:
  - 4 mackerel | vidés, à défaut de mukeke | gutted, in place of mukeke
  - 2 lemon
  - 3 onion
  - 1 tomato
  - 1 green_chilli optional
  - 2 tbsp vegetable_oil
  - 4 cassava_stick for_starch | uburobe, déjà cuits, à réchauffer à la vapeur | uburobe, ready-cooked, to warm in a steamer
  - salt
steps:
  - fr: Striez les maquereaux, salez-les et laissez-les 10 min dans le jus de la moitié des citrons.
    en: Score the mackerel, salt them and leave for 10 min in the juice of half the lemons.
  - fr: Serrez-les dans une grille double et cuisez 14 min sur la braise, en les retournant à mi-cuisson.
    en: Clamp them in a hinged rack and cook over the coals for 14 min, turning halfway.
  - fr: Pendant ce temps, faites fondre les oignons en anneaux 10 min dans l’huile avec la tomate et le piment, puis ajoutez le reste du jus de citron.
    en: Meanwhile, soften the onion rings in the oil for 10 min with the tomato and chilli, then add the remaining lemon juice.
  - fr: Recouvrez-en les poissons.
    en: Spoon the onions over the fish.
  - fr: Servez avec les bâtons de manioc.
    en: Serve with the cassava sticks.
    for_starch: true
