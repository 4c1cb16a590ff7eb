title: {fr: Sauce claire au mâchoiron, en: Sauce claire with catfish}
aliases: [sauce claire]
summary:
  fr: Bouillon léger de poisson lié à l’aubergine et parfumé à l’adjuevan, quotidien du Sud lagunaire.
  en: A light fish broth thickened with garden egg and scented with adjuevan, daily fare along the lagoons.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce claire au mâchoiron, en: Sauce claire with catfish}, alternatives: [ci-foutou-banane-nature, ci-attieke-nature, ci-foufou-nature]}
art: {vessel: bowl, plating: beside, base: rice, sauce: clear orange, toppings: [fish_steak, aubergine cream, chilli]}
ingredients:
  - 800 g catfish | mâchoiron si possible, en tronçons | mâchoiron if possible, in thick slices
  - 4 african_aubergine
  - 3 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 15 g guedj | adjuevan | adjuevan
  - 8 g njangsa | akpi | akpi
  - 1.1 l water
  - 340 g rice for_starch
  - salt
steps:
  - fr: Portez l’eau à ébullition avec le poisson fermenté rincé. Pochez-y 15 min les aubergines fendues, les tomates et l’oignon.
    en: Bring the water to the boil with the rinsed fermented fish. Poach the split aubergines, tomatoes and onion in it for 15 min.
  - fr: "Mixez les légumes avec l’akpi grillé à sec et passez-les au tamis au-dessus de la marmite : la sauce doit rester fine. Salez et faites bouillir 10 min."
    en: "Blend the vegetables with the dry-toasted njangsa and sieve them back into the pot: the sauce should stay thin. Season and boil for 10 min."
  - fr: Glissez-y le mâchoiron et le piment entier, puis laissez frémir 15 min sans remuer.
    en: Slip in the catfish and whole Scotch bonnet, then simmer for 15 min without stirring.
  - fr: Pendant ce temps, faites cuire le riz 15 min à l’eau bouillante salée. Égouttez-le et servez-le en assiettes creuses avec le poisson et son bouillon.
    en: Meanwhile, boil the rice in salted water for 15 min. Drain and serve in deep plates with the fish and its broth.
    for_starch: true
