title: {fr: Curry de poulet du Cap, en: Cape Malay chicken curry}
aliases: [hoenderkerrie]
summary:
  fr: Curry plus parfumé que piquant, à la cannelle et à la cardamome, des soirs de semaine du Bo-Kaap.
  en: A curry more fragrant than hot, with cinnamon and cardamom, for weeknights in the Bo-Kaap.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 3
goes_with: [za-mango-atchar]
starch: {side: ci-riz-blanc, dish: {fr: Curry de poulet du Cap, en: Cape Malay chicken curry}, alternatives: [za-roti, za-yellow-rice, za-stywe-pap]}
art: {vessel: bowl, plating: beside, base: rice, sauce: onion gold, toppings: [drumstick, potato, cinnamon], finish: herbs}
ingredients:
  - 800 g chicken_thigh
  - 3 potato
  - 2 onion
  - 2 tomato
  - 3 clove garlic
  - 15 g ginger
  - 1 cinnamon_stick
  - 4 cardamom | gousses | pods
  - 1 tbsp garam_masala
  - 1 tsp turmeric
  - 2 tbsp vegetable_oil
  - 280 g basmati_rice for_starch
  - salt
steps:
  - fr: Faites dorer les oignons hachés 10 min dans l’huile avec la cannelle et la cardamome.
    en: Fry the chopped onions in the oil for 10 min with the cinnamon stick and cardamom, until golden.
  - fr: Ajoutez le poulet, l’ail et le gingembre râpés, le garam masala, le curcuma et les tomates en dés. Salez et laissez cuire à couvert 15 min à feu doux.
    en: Add the chicken, grated garlic and ginger, garam masala, turmeric and diced tomatoes. Season and cook, covered, for 15 min over low heat.
  - fr: Ajoutez les pommes de terre coupées en deux et de l’eau à mi-hauteur. Laissez mijoter 28 min, jusqu’à ce qu’elles soient jaunes à cœur et que le jus du poulet soit clair.
    en: Add the halved potatoes and water to come halfway. Simmer for 28 min, until they are yellow right through and the chicken juices run clear.
  - fr: Pendant ce temps, cuisez le riz basmati 11 min à l’eau bouillante salée, égouttez-le et laissez-le sécher à couvert.
    en: Meanwhile, boil the basmati rice in salted water for 11 min, drain it and let it dry under a lid.
    for_starch: true
