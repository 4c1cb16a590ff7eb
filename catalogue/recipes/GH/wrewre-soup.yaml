title: {fr: Soupe de wrewre, en: Wrewre soup}
aliases: [werewere nkwan]
summary:
  fr: Soupe akan des grands jours, tirée de graines de melon grillées et filtrées, au poulet fumé et aux champignons.
  en: An Akan soup for special days, drawn from roasted, strained melon seeds, with smoked chicken and mushrooms.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 80
festive: true
frequency: rare
keeps: 3
freezes: true
starch: {side: ng-pounded-yam, dish: {fr: Soupe de wrewre, en: Wrewre soup}, alternatives: [gh-fufu, gh-omo-tuo]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: creamy tan, toppings: [drumstick brown, mushroom]}
ingredients:
  - 150 g egusi | à défaut de graines de wrewre | standing in for wrewre seeds
  - 600 g smoked_chicken | en morceaux | in pieces
  - 150 g mushroom
  - 2 tomato
  - 1 onion
  - 20 g ginger
  - 1 scotch_bonnet optional
  - 1.3 l water
  - 1 kg yam for_starch
  - salt
steps:
  - fr: Torréfiez l’égousi 7 min, mixez-le avec l’eau et filtrez deux fois pour n’en garder que le jus.
    en: Roast the egusi for 7 min, blend with the water and strain twice to keep only the liquid.
  - fr: Étuvez le poulet fumé 10 min avec les tomates, l’oignon, le gingembre et le piment mixés.
    en: Stew the smoked chicken for 10 min with the blended tomatoes, onion, ginger and Scotch bonnet.
  - fr: Ajoutez le jus de graines et les champignons, salez et laissez frémir 35 min sans couvercle.
    en: Add the seed liquid and mushrooms, season and simmer for 35 min with the lid off.
  - fr: Pendant ce temps, faites bouillir l’igname pelée 22 min et pilez-la chaude, en l’humectant, jusqu’à ce qu’elle soit élastique. Servez ce fufu dans la soupe.
    en: Meanwhile, boil the peeled yam for 22 min and pound it hot, moistening it, until elastic. Serve this fufu in the soup.
    for_starch: true
