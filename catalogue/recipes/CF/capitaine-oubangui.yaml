title: {fr: Capitaine au pili-pili, en: Nile perch with pili-pili}
aliases: [capitaine de l’Oubangui]
summary:
  fr: Darnes de capitaine frites dans une huile rouge pimentée, avec des plantains, pour les repas au bord du fleuve.
  en: Nile perch steaks fried in chilli-scented red oil, with plantains, for meals beside the river.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
festive: true
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: beside, base: tubers gold, toppings: [fish_steak orange, chilli, lime yellow]}
ingredients:
  - 4 slice capitaine
  - 3 bird_chilli
  - 3 clove garlic
  - 4 tbsp palm_oil
  - 1 lemon
  - 4 ripe_plantain
  - salt
steps:
  - fr: Faites cuire les plantains pelés, en tronçons, 15 min dans de l’eau frémissante.
    en: Cook the peeled plantains, in lengths, for 15 min in simmering water.
  - fr: Pendant ce temps, laissez infuser les piments fendus et l’ail écrasé 4 min dans l’huile de palme chaude, puis retirez-les.
    en: Meanwhile, infuse the slit chillies and crushed garlic in the hot palm oil for 4 min, then remove them.
  - fr: Épongez et salez les darnes de capitaine. Montez le feu et faites-les frire 4 min de chaque côté, jusqu’à ce que la chair soit opaque.
    en: Pat the Nile perch steaks dry and salt them. Raise the heat and fry for 4 min on each side, until the flesh is opaque.
  - fr: Arrosez de jus de citron et servez avec les plantains, nappés du gras de cuisson.
    en: Squeeze the lemon over and serve with the plantains, coated in the pan juices.
