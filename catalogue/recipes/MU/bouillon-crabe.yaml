title: {fr: Bouillon de crabe, en: Crab bouillon}
aliases: [bouyon krab]
summary:
  fr: Crabes concassés dans un bouillon poivré au gingembre, versé sur du riz le dimanche au bord du lagon.
  en: Cracked crabs in a peppery ginger broth, poured over rice on Sundays by the lagoon.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: rare
keeps: 1
starch: {side: mu-riz-blanc, dish: {fr: Bouillon de crabe, en: Crab bouillon}, alternatives: [mu-pain-maison]}
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [crab, tomato], finish: herbs}
ingredients:
  - 1 kg crab | nettoyés | cleaned
  - 1 onion | émincé | sliced
  - 25 g ginger | écrasé | crushed
  - 3 clove garlic | écrasées | crushed
  - 4 tomato | concassées | chopped
  - 4 sprig thyme
  - 1 tsp black_pepper
  - 2 tbsp vegetable_oil
  - 1.2 l water
  - 280 g rice for_starch
  - salt
steps:
  - fr: Coupez les crabes en quatre et fêlez les pinces. Faites-les rougir 5 min dans l’huile.
    en: Quarter the crabs and crack the claws. Turn them red in the oil for 5 min.
  - fr: Ajoutez l’oignon, le gingembre, l’ail, le thym, le poivre et les tomates, et laissez fondre 6 min.
    en: Add the onion, ginger, garlic, thyme, pepper and tomatoes, and soften for 6 min.
  - fr: Versez l’eau, salez et faites frémir 20 min.
    en: Pour in the water, season and simmer for 20 min.
  - fr: Pendant ce temps, cuisez le riz 13 min à part, à l’eau salée. Égouttez-le et servez-le en assiettes creuses, inondé de bouillon.
    en: Meanwhile, boil the rice separately in salted water for 13 min. Drain and serve it in deep plates, flooded with broth.
    for_starch: true
