title: {fr: Pemahun, en: Pemahun}
aliases: [pemahu]
summary:
  fr: Feuilles de patate et poisson cuits à la vapeur du riz, le repas mendé que l’on prend avant d’aller au champ.
  en: Potato leaves and fish cooked in the steam of the rice, the Mende meal eaten before going to the farm.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
art: {vessel: calabash, plating: crown, base: rice gold, toppings: [leaves, small_fish, chilli]}
ingredients:
  - 320 g rice
  - 300 g sweet_potato_leaves | ciselées | shredded
  - 60 g dried_small_fish | rincés | rinsed
  - 2 tsp ogiri
  - 1 onion | émincé | sliced
  - 3 bird_chilli
  - 3 tbsp palm_oil
  - 700 ml water
  - salt
steps:
  - fr: Faites bouillir le riz dans l’eau 8 min, jusqu’à ce que des cratères se forment.
    en: Boil the rice in the water for 8 min, until craters form.
  - fr: Étalez dessus les feuilles de patate, l’oignon, les piments, les petits poissons séchés et l’ogiri. Fermez 17 min à feu doux.
    en: Spread the sweet potato leaves, onion, chillies, small dried fish and ogiri over it. Close for 17 min on low.
  - fr: Ramassez cette garniture et écrasez-la avec du sel.
    en: Scoop off this topping and mash it with salt.
  - fr: Arrosez le riz d’huile de palme et remettez les feuilles au sommet.
    en: Drizzle the rice with the palm oil and put the leaves back on top.
