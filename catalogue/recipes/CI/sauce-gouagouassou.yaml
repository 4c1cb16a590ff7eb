title: {fr: Sauce gouagouassou, en: Gouagouassou sauce}
aliases: [gouagouassou, gwagwassou]
summary:
  fr: Aubergines et gombos écrasés dans un même ragoût de viande et de poisson fumé, pour les repas de famille baoulé.
  en: Garden eggs and okra crushed into one stew of meat and smoked fish, for Baoulé family meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce gouagouassou, en: Gouagouassou sauce}, alternatives: [ci-foutou-banane-nature, ci-foutou-igname-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: okra khaki red, toppings: [meat, aubergine cream, okra]}
ingredients:
  - 450 g beef | en cubes | cubed
  - 120 g smoked_fish | sans arêtes | boned
  - 15 g guedj | adjuevan | adjuevan
  - 6 african_aubergine
  - 200 g okra
  - 2 tomato
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 1 l water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Saisissez le bœuf et l’oignon 8 min dans l’huile de palme. Ajoutez l’eau et le poisson fermenté rincé, salez peu et cuisez 35 min à couvert.
    en: Sear the beef and onion in the palm oil for 8 min. Add the water and rinsed fermented fish, salt lightly and cook for 35 min with the lid on.
  - fr: Posez dessus les aubergines pelées, les gombos équeutés, les tomates et le piment ; laissez-les s’attendrir 15 min.
    en: Lay the peeled aubergines, trimmed okra, tomatoes and Scotch bonnet on top and let them soften for 15 min.
  - fr: Sortez les légumes. Réduisez-les en purée fine, sauf les gombos, à écraser grossièrement à part.
    en: Take out the vegetables. Purée them finely, except the okra, which you crush roughly on its own.
  - fr: Remettez les deux purées dans la marmite avec le poisson fumé et laissez mijoter 20 min à découvert.
    en: Return both purées to the pot with the smoked fish and simmer uncovered for 20 min.
  - fr: Pendant ce temps, faites bouillir le riz 15 min à grande eau salée, égouttez-le bien et servez-le avec la sauce.
    en: Meanwhile, boil the rice in plenty of salted water for 15 min, drain it well and serve it with the sauce.
    for_starch: true
