title: {fr: Chambo et nsima, en: Chambo and nsima}
aliases: [chambo]
summary:
  fr: Le tilapia du lac Malawi, poêlé entier et nappé de tomate au curry, repas des beaux jours à Mangochi.
  en: Lake Malawi’s tilapia, pan-fried whole and topped with curried tomato, the meal for good days in Mangochi.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
festive: true
frequency: sometimes
keeps: 1
goes_with: [mw-therere]
starch: {side: mw-nsima, dish: {fr: Chambo, en: Chambo}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: onion orange, toppings: [fish gold]}
ingredients:
  - 1.3 kg tilapia | écaillés et vidés | scaled and gutted
  - 330 g maize_flour for_starch
  - 5 tbsp vegetable_oil
  - 2 onion | en rondelles | in rings
  - 2 tsp curry_powder
  - 3 tomato | hachées | chopped
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - salt
steps:
  - fr: Entaillez les tilapias, salez-les et séchez-les bien. Poêlez-les dans l’huile 7 min par face et gardez-les au chaud.
    en: Score the tilapia, salt them and dry them well. Pan-fry in the oil for 7 min a side and keep warm.
  - fr: Dans la poêle, laissez compoter les oignons, le curry et les tomates 18 min.
    en: In the pan, let the onions, curry powder and tomatoes stew for 18 min.
  - fr: Pendant ce temps, cuisez 10 min une bouillie faite de l’eau et du tiers de la farine, puis battez-y le reste 8 min. Prélevez ce nsima en galets avec une louche mouillée.
    en: Meanwhile, cook a porridge of the water and a third of the flour for 10 min, then beat in the rest for 8 min. Lift out this nsima in patties with a wet ladle.
    for_starch: true
  - fr: Salez la sauce et nappez-en les poissons.
    en: Season the sauce and spoon it over the fish.
