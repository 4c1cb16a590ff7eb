title: {fr: Cari poisson et bringelles, en: Fish and aubergine curry}
aliases: [kari pwason brinzel]
summary:
  fr: Darnes de poisson et aubergines dans un massala acidulé au tamarin, un classique des familles tamoules.
  en: Fish steaks and aubergines in a masala soured with tamarind, a classic of Tamil families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
goes_with: [mu-chatini-coco]
starch: {side: mu-riz-blanc, dish: {fr: Cari poisson et bringelles, en: Fish and aubergine curry}, alternatives: [mu-farata-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth caramel, toppings: [fish_steak, aubergine]}
ingredients:
  - 800 g red_snapper | en darnes | in steaks
  - 1 aubergine | en bâtons | in batons
  - 1 onion | haché | chopped
  - 4 clove garlic | écrasées | crushed
  - 0.5 tsp fenugreek
  - 3 tbsp curry_powder
  - 2 tomato | hachées | chopped
  - 25 g tamarind
  - 400 ml water
  - 4 tbsp vegetable_oil
  - 280 g basmati_rice for_starch
  - salt
steps:
  - fr: Raidissez le vivaneau salé 2 min par face dans l’huile, retirez-le, puis dorez l’aubergine 6 min et retirez-la aussi.
    en: Firm up the salted snapper in the oil for 2 min a side, remove it, then brown the aubergine for 6 min and remove that too.
  - fr: Faites revenir le fenugrec, l’oignon et l’ail, puis le curry et les tomates, 7 min en tout.
    en: Fry the fenugreek, onion and garlic, then the curry powder and tomatoes, for 7 min in all.
  - fr: Malaxez le tamarin dans l’eau et filtrez-le dans la marmite. Remettez le poisson et l’aubergine pour 14 min à petit feu.
    en: Squeeze the tamarind in the water and strain into the pot. Return the fish and aubergine for 14 min on low heat.
  - fr: Pendant ce temps, cuisez le riz 12 min à l’eau bouillante salée et égouttez-le, pour le servir sous le cari.
    en: Meanwhile, boil the rice for 12 min in salted water and drain it, to go under the curry.
    for_starch: true
