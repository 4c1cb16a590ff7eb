title: {fr: Ibisusa à l’arachide, en: Ibisusa with groundnuts}
aliases: [ibisusa]
summary:
  fr: Jeunes feuilles de courge et petites aubergines liées d’arachide, une sauce de la saison des pluies pour les patates douces.
  en: Young pumpkin leaves and garden eggs bound with peanut, a rainy-season sauce for sweet potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Ibisusa à l’arachide, en: Ibisusa with groundnuts}, alternatives: [rw-kawunga, rw-ubugali]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: leafy khaki, toppings: [aubergine]}
ingredients:
  - 450 g pumpkin_leaves | jeunes | young
  - 3 african_aubergine | en dés | diced
  - 1 leek | émincé | sliced
  - 400 ml water
  - 90 g peanut_flour
  - 1.1 kg sweet_potato for_starch
  - salt
steps:
  - fr: Tirez les fils des feuilles de courge, froissez-les entre vos paumes sous l’eau pour ôter leur duvet, puis hachez-les.
    en: Pull the strings from the pumpkin leaves, crumple them between your palms under water to rub off the down, then chop them.
  - fr: Faites-les bouillir 10 min dans l’eau salée avec les aubergines et le poireau.
    en: Boil them with the aubergines and leek in the salted water for 10 min.
  - fr: Saupoudrez de la poudre d’arachide, mélangez bien et cuisez 18 min à feu doux, jusqu’à ce que le jus ait disparu dans les feuilles.
    en: Dredge with the ground peanuts, mix well and cook on low heat for 18 min, until the liquid has vanished into the leaves.
  - fr: Pendant ce temps, faites bouillir 25 min les patates douces dans leur peau, et pelez-les à table.
    en: Meanwhile, boil the sweet potatoes in their skins for 25 min, to be peeled at the table.
    for_starch: true
