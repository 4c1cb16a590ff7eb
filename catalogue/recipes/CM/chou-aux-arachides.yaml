title: {fr: Chou aux arachides, en: Cabbage with groundnuts}
aliases: [sauce chou, choux aux arachides]
summary:
  fr: Chou émincé et poisson fumé, cuits à la façon du ndolé dans une crème d’arachides et servis avec des patates douces.
  en: Shredded cabbage and smoked fish, cooked like ndolé in peanut cream and served with sweet potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-patates-douces-bouillies, dish: {fr: Chou aux arachides, en: Cabbage with groundnuts}, alternatives: [cm-plantains-bouillis, ci-igname-nature, cm-couscous-de-mais-nature]}
art: {vessel: enamel, plating: beside, base: tubers yellow, sauce: leafy light_green, toppings: [smoked_fish]}
ingredients:
  - 1 cabbage
  - 160 g raw_peanuts | sans peau | skinned
  - 2 tomato
  - 1 onion
  - 3 clove garlic
  - 200 g smoked_fish
  - 2 tbsp ground_crayfish
  - 2 tbsp vegetable_oil
  - 400 ml water
  - 4 sweet_potato for_starch
  - salt
steps:
  - fr: Taillez le chou en filaments, blanchissez-le 5 min et essorez-le entre vos mains une fois tiède.
    en: Cut the cabbage into threads, blanch for 5 min and wring it out once cool enough.
  - fr: Mixez les arachides avec l’ail et l’eau.
    en: Blend the peanuts with the garlic and water.
  - fr: Faites tomber l’oignon et les tomates hachés 5 min dans l’huile, ajoutez les arachides, le poisson fumé sans arêtes et la poudre de crevettes, et cuisez 20 min à feu doux en remuant, jusqu’à ce que le goût de cru disparaisse.
    en: Soften the chopped onion and tomatoes in the oil for 5 min, add the peanuts, boned smoked fish and ground crayfish, and cook for 20 min over low heat, stirring, until the raw taste has gone.
  - fr: Pendant ce temps, cuisez les patates douces épluchées 20 min à l’eau, pour les servir avec le chou.
    en: Meanwhile, boil the peeled sweet potatoes for 20 min, to serve with the cabbage.
    for_starch: true
  - fr: Mélangez le chou à la sauce, salez et laissez mijoter 10 min à feu doux.
    en: Mix the cabbage into the sauce, season and simmer for 10 min over low heat.
