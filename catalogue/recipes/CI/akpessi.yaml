title: {fr: Akpessi d’igname, en: Yam akpessi}
aliases: [apessi, akpessi]
summary:
  fr: Igname bouillie et écrasée d’aubergines au poisson fumé, le repas vite fait des Agni, matin ou soir.
  en: Boiled yam with crushed garden eggs and smoked fish, the quick Agni meal for morning or evening.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
starch: {side: ci-igname-nature, dish: {fr: Akpessi, en: Akpessi}, alternatives: [cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: tubers white, sauce: chunky khaki red, toppings: [smoked_fish, onion]}
ingredients:
  - 1 kg yam for_starch
  - 6 african_aubergine
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 180 g smoked_fish | sans arêtes | bones removed
  - 2 tbsp palm_oil
  - salt
steps:
  - fr: Faites bouillir 20 min les aubergines fendues, les tomates et le piment, juste couverts d’eau.
    en: Boil the split aubergines, tomatoes and Scotch bonnet for 20 min in just enough water to cover.
  - fr: Pendant ce temps, pelez l’igname, coupez-la en tranches et faites-la bouillir 20 min à l’eau salée. Égouttez-la pour la tremper dans la sauce.
    en: Meanwhile, peel and slice the yam and boil it in salted water for 20 min. Drain it for dipping in the sauce.
    for_starch: true
  - fr: Pendant ce temps, effeuillez le poisson fumé et chauffez-le 4 min dans l’huile de palme avec l’oignon émincé.
    en: Meanwhile, flake the smoked fish and heat it in the palm oil with the sliced onion for 4 min.
  - fr: Ôtez la peau des légumes et écrasez-les avec du sel dans une écuelle en terre.
    en: Slip the skins off the vegetables and crush them with salt in an earthenware bowl.
  - fr: Versez dessus le poisson et son huile.
    en: Pour the fish and its oil on top.
