title: {fr: Tourte au poulet du Cap, en: Old Cape chicken pie}
aliases: [hoenderpastei]
summary:
  fr: Poulet effiloché au girofle, lié de perles de tapioca sous un feuilletage, pour les déjeuners de fête afrikaners.
  en: Clove-scented shredded chicken thickened with tapioca pearls under puff pastry, for Afrikaner celebration lunches.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 150
festive: true
frequency: sometimes
occasions: [christmas]
keeps: 3
freezes: true
goes_with: [za-soetpatats]
starch: {side: ci-riz-blanc, dish: {fr: Tourte au poulet du Cap, en: Old Cape chicken pie}, alternatives: [za-yellow-rice, za-mashed-potato]}
art: {vessel: clay, plating: pool, base: pie gold}
ingredients:
  - 1.4 kg chicken
  - 2 onion
  - 4 cloves
  - 5 allspice | grains | berries
  - 30 g tapioca
  - 0.5 lemon
  - 3 egg
  - 300 g puff_pastry
  - 360 g rice for_starch
  - 700 ml water | pour le poulet | for the chicken
  - salt
steps:
  - fr: Pochez le poulet 1 h dans l’eau salée avec les oignons hachés, les clous de girofle et le piment de la Jamaïque, jusqu’à ce que son jus soit clair. Effilochez-le et ôtez les épices.
    en: Poach the chicken for 1 h in the salted water with the chopped onions, cloves and allspice, until its juices run clear. Shred it and remove the spices.
  - fr: Cuisez le tapioca 15 min dans le bouillon, puis remettez la chair avec le jus du citron. Versez dans une tourtière et laissez tiédir 20 min.
    en: Cook the tapioca in the broth for 15 min, then return the meat with the lemon juice. Pour into a pie dish and cool for 20 min.
  - fr: Pendant ce temps, durcissez les deux tiers des œufs et disposez-les en rondelles sur la garniture.
    en: Meanwhile, hard-boil two-thirds of the eggs and arrange them in slices on the filling.
  - fr: Couvrez de pâte feuilletée, percez une cheminée, dorez à l’œuf restant et cuisez 30 min au four préchauffé à 200 °C.
    en: Cover with the puff pastry, cut a vent, glaze with the remaining egg and bake in a preheated oven at 200 °C for 30 min.
  - fr: Pendant ce temps, faites bouillir le riz 15 min à l’eau salée et égouttez-le, pour accompagner la tourte.
    en: Meanwhile, boil the rice in salted water for 15 min and drain it, to go with the pie.
    for_starch: true
