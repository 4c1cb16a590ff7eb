title: {fr: Curry de haricots et roti, en: Sugar bean curry with roti}
aliases: [Durban beans curry]
summary:
  fr: Haricots en sauce épaisse et galettes feuilletées, le menu des jours maigres des familles indiennes de Durban.
  en: Beans in thick gravy with flaky flatbread, the fast-day menu of Durban’s Indian families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-mango-atchar]
starch: {side: za-roti, dish: {fr: Curry de haricots, en: Sugar bean curry}, alternatives: [ci-riz-blanc, za-uphuthu, za-sliced-bread, za-ujeqe]}
advance:
  hours: 8
  fr: Laissez gonfler les haricots rouges dans trois fois leur volume d’eau.
  en: Let the kidney beans swell in three times their volume of water.
art: {vessel: plate, plating: beside, base: chapati, sauce: beans rust, toppings: [chilli green], finish: herbs}
ingredients:
  - 250 g kidney_beans | marbrés de préférence | preferably speckled
  - 1 onion
  - 2 tomato
  - 3 clove garlic
  - 1.5 tbsp curry_powder
  - 2 sprig curry_leaves
  - 2 tbsp vegetable_oil
  - 260 g wheat_flour for_starch
  - 170 ml water for_starch | bouillante, pour les rotis | boiling, for the rotis
  - 30 g butter for_starch
  - salt
steps:
  - fr: Renouvelez l’eau des haricots, faites-les bouillir à feu vif 10 min, puis cuisez-les 1 h, jusqu’à ce qu’ils soient crémeux.
    en: Cover the beans with fresh water, boil them hard for 10 min, then cook for 1 h, until creamy.
  - fr: Faites revenir dans l’huile l’oignon, l’ail et les feuilles de curry, puis le curry en poudre et les tomates râpées. Ajoutez les haricots avec un peu de leur eau, salez et laissez mijoter 25 min.
    en: Fry the onion, garlic and curry leaves in the oil, then the curry powder and grated tomatoes. Add the beans with a little of their water, season and simmer for 25 min.
  - fr: Pendant ce temps, ébouillantez la farine avec l’eau mesurée, pétrissez avec la moitié du beurre et étalez en disques minces.
    en: Meanwhile, scald the flour with the measured water, knead with half the butter and roll into thin discs.
    for_starch: true
  - fr: Cuisez chaque roti 2 min sur une plaque chaude, en le retournant et en le lustrant du reste de beurre, et servez avec le curry.
    en: Cook each roti on a hot griddle for 2 min, flipping and brushing with the remaining butter, and serve with the curry.
    for_starch: true
