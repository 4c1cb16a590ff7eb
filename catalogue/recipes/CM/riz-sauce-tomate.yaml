title: {fr: Riz sauce tomate au djansang, en: Rice with njangsa tomato stew}
aliases: [sauce djansang, njangsa sauce, njansang stew]
summary:
  fr: Sauce tomate épaissie au djansang où poche le poisson, un dîner de semaine servi sur du riz.
  en: Tomato sauce thickened with njangsa, with fish poached in it, a weeknight dinner served over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce tomate au djansang, en: Njangsa tomato stew}, alternatives: [cm-plantains-bouillis, ci-igname-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth orange, toppings: [fish_steak], finish: herbs}
ingredients:
  - 500 g white_fish_fillet
  - 5 tomato
  - 30 g njangsa
  - 1 onion
  - 2 clove garlic
  - 4 sprig basil
  - 2 tbsp vegetable_oil
  - 200 ml water
  - 320 g rice for_starch
  - salt
steps:
  - fr: Mixez les tomates, l’akpi, l’oignon et l’ail jusqu’à ne plus sentir de grains.
    en: Blend the tomatoes, njangsa, onion and garlic until no grit is left.
  - fr: Versez dans l’huile chaude et faites frire 14 min à feu assez vif, jusqu’à ce que la sauce fonce.
    en: Pour into the hot oil and fry for 14 min over fairly high heat, until the sauce darkens.
  - fr: Pendant ce temps, versez le riz dans deux fois son volume d’eau bouillante salée, couvrez et cuisez 17 min à feu doux. Il se sert sous la sauce.
    en: Meanwhile, tip the rice into twice its volume of boiling salted water, cover and cook for 17 min over low heat. It is served under the sauce.
    for_starch: true
  - fr: Allongez la sauce avec l’eau, salez, déposez-y le poisson en gros morceaux et le basilic, et laissez frémir 8 min.
    en: Thin the sauce with the water, season, add the fish in large pieces and the basil, and simmer for 8 min.
