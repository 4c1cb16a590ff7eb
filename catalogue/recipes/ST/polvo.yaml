title: {fr: Poulpe à la santoméenne, en: São Tomé octopus}
aliases: [polvo à São Tomé]
summary:
  fr: Poulpe braisé dans son jus et l’huile de palme, servi avec de la matabala dans les petits restaurants de la côte.
  en: Octopus braised in its own juices and palm oil, served with matabala in small coastal restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 2
freezes: true
starch: {side: st-matabala-cozida, dish: {fr: Poulpe à la santoméenne, en: São Tomé octopus}, alternatives: [st-banana-cozida, ci-riz-blanc]}
art: {vessel: plate, plating: beside, base: tubers cream, sauce: onion rust orange, toppings: [octopus]}
ingredients:
  - 1.1 kg octopus | nettoyé | cleaned
  - 2 onion
  - 3 tomato
  - 3 clove garlic
  - 2 bay_leaf
  - 1 bird_chilli optional
  - 3 tbsp palm_oil
  - 900 g cocoyam for_starch
steps:
  - fr: Mettez le poulpe dans une cocotte couverte avec le laurier, sans eau, et laissez-le rendre son jus 35 min à feu doux.
    en: Put the octopus in a covered casserole with the bay leaves and no water, and let it release its juices for 35 min over low heat.
  - fr: Tronçonnez-le. Faites revenir les oignons, l’ail, les tomates et le piment 8 min dans l’huile de palme.
    en: Cut it into pieces. Fry the onions, garlic, tomatoes and chilli in the palm oil for 8 min.
  - fr: Ajoutez le poulpe et son jus, et braisez 30 min, jusqu’à ce qu’il soit tendre.
    en: Add the octopus and its juices and braise for 30 min, until tender.
  - fr: Pendant ce temps, faites bouillir le macabo pelé 28 min, égouttez-le et servez-le à côté, à écraser dans la sauce.
    en: Meanwhile, boil the peeled cocoyam for 28 min, drain it and serve alongside, to crush into the sauce.
    for_starch: true
