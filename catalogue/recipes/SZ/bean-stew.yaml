title: {fr: Haricots en sauce et riz, en: Sugar bean stew with rice}
aliases: [emabhontjisi]
summary:
  fr: Les haricots marbrés en sauce tomate que l’on retrouve à la cantine de l’école comme à la maison.
  en: The sugar beans in tomato gravy found in the school kitchen and at home alike.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Haricots en sauce, en: Sugar bean stew}, alternatives: [za-stywe-pap, za-samp]}
advance:
  hours: 8
  fr: Lavez les haricots et laissez-les gonfler dans l’eau jusqu’au lendemain.
  en: Wash the beans and let them swell in water until the next day.
art: {vessel: enamel, plating: beside, base: rice, sauce: beans rust}
ingredients:
  - 270 g kidney_beans | ou haricots marbrés | or sugar beans
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 0.5 green_pepper | haché | chopped
  - 1 tsp curry_powder
  - 3 tomato | râpées | grated
  - 300 g rice for_starch
  - salt
steps:
  - fr: Dans une eau neuve qui les dépasse de trois doigts, faites bouillir les haricots 10 min à feu vif, puis 1 h 10 plus doucement.
    en: In fresh water three fingers above them, boil the beans hard for 10 min, then more gently for 1 h 10.
  - fr: Pendant ce temps, faites revenir l’oignon, le poivron et le curry dans l’huile, puis les tomates, 12 min en tout.
    en: Meanwhile, fry the onion, green pepper and curry powder in the oil, then the tomatoes, 12 min in all.
  - fr: Réunissez cette sauce et les haricots tendres avec deux louches de leur jus, salez et laissez mijoter 20 min.
    en: Combine this gravy and the soft beans with two ladles of their liquor, season and simmer for 20 min.
  - fr: Pendant ce temps, laissez le riz absorber deux fois son volume d’eau salée, 17 min à couvert.
    en: Meanwhile, let the rice absorb twice its volume of salted water, 17 min under a lid.
    for_starch: true
