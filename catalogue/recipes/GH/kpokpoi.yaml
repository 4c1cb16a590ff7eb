title: {fr: Kpokpoi, en: Kpokpoi}
aliases: [kpekple]
summary:
  fr: Maïs vapeur à l’huile rouge et soupe de palme au poisson, le mets de Homowo, la fête des Ga.
  en: Steamed maize with red oil and a palm soup of fish, the food of Homowo, the Ga festival.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 85
festive: true
frequency: regional
occasions: [ceremony]
keeps: 2
art: {vessel: clay, plating: beside, base: couscous yellow, sauce: smooth rust red, toppings: [fish, okra]}
ingredients:
  - 850 g fermented_maize_dough | jeune, peu acide | young and only slightly sour
  - 5 okra
  - 3 tbsp palm_oil
  - 450 g palm_nut_pulp
  - 1.2 kg sea_bream | vidées, en tronçons | gutted and cut up
  - 3 tomato
  - 2 onion
  - 2 scotch_bonnet optional
  - 1.4 l water
  - salt
steps:
  - fr: Faites bouillir 45 min la pulpe de noix de palme et l’eau avec les tomates, les oignons et les piments réduits en purée.
    en: Boil the palm nut pulp and water for 45 min with the puréed tomatoes, onions and Scotch bonnets.
  - fr: Pendant ce temps, passez la pâte de maïs à travers un tamis et cuisez ces miettes 30 min à la vapeur, dans un linge.
    en: Meanwhile, rub the maize dough through a sieve and steam the crumbs in a cloth for 30 min.
  - fr: Salez la soupe et pochez-y les dorades et les gombos 15 min.
    en: Season the soup and poach the sea bream and okra in it for 15 min.
  - fr: Pilez légèrement le maïs chaud avec les gombos, l’huile de palme et du sel, puis égrenez-le. Servez avec la soupe et le poisson.
    en: Lightly pound the hot maize with the okra, palm oil and salt, then crumble it. Serve with the soup and fish.
