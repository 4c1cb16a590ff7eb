title: {fr: Sauce feuilles de taro, en: Taro leaf and mushroom sauce}
summary:
  fr: Jeunes feuilles de taro, champignons et poisson fumé à l’huile rouge, un déjeuner de campagne servi avec du plantain.
  en: Young taro leaves, mushrooms and smoked fish in red oil, a country lunch served with plantain.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
freezes: true
starch: {side: cm-plantains-verts-bouillis, dish: {fr: Sauce feuilles de taro, en: Taro leaf and mushroom sauce}, alternatives: [ci-igname-nature, ci-riz-blanc]}
art: {vessel: calabash, plating: beside, base: tubers yellow, sauce: leafy dark_green red, toppings: [mushroom, smoked_fish, chilli]}
ingredients:
  - 500 g taro_leaves
  - 250 g mushroom
  - 150 g smoked_fish | sans arêtes | boned
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 5 green_plantain for_starch
  - salt
steps:
  - fr: Faites bouillir les feuilles de taro, sans leurs grosses nervures, 30 min à grande eau ; mal cuites, elles irritent la gorge. Jetez l’eau.
    en: Boil the taro leaves, stripped of their thick ribs, in plenty of water for 30 min; undercooked, they sting the throat. Discard the water.
  - fr: Pendant ce temps, pelez les plantains et cuisez-les 25 min à l’eau salée.
    en: Meanwhile, peel the plantains and cook them in salted water for 25 min.
    for_starch: true
  - fr: Écrasez les feuilles avec le piment. Hachez l’oignon et les tomates, déchirez les champignons.
    en: Mash the leaves with the Scotch bonnet. Chop the onion and tomatoes and tear the mushrooms.
  - fr: Faites revenir champignons et oignon 6 min dans l’huile de palme. Ajoutez les tomates, les feuilles, le poisson fumé et du sel, puis laissez mijoter 12 min.
    en: Fry the mushrooms and onion in the palm oil for 6 min. Add the tomatoes, leaves, smoked fish and salt, then simmer for 12 min.
  - fr: Servez la sauce bien épaisse, à ramasser avec les morceaux de plantain.
    en: Serve the sauce thick, to scoop up with pieces of plantain.
    for_starch: true
