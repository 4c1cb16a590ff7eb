title: {fr: Pepesup, en: Pepesup}
aliases: [pepe-sup, sopa picante de pescado]
summary:
  fr: Soupe de poisson très pimentée, le plat emblématique du pays, que l’on prend aussi le matin au lendemain d’une fête.
  en: A fiery fish soup, the country’s signature dish, also taken on the morning after a party.
type: soup
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: cm-manioc-bouilli, dish: {fr: Pepesup, en: Pepesup}, alternatives: [cm-plantains-verts-bouillis, ci-riz-blanc]}
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [fish_steak, cassava, chilli]}
ingredients:
  - 1 kg red_snapper | en darnes, avec la tête | in steaks, with the head
  - 2 scotch_bonnet
  - 2 lemongrass
  - 2 tomato
  - 1 onion
  - 6 sprig scent_leaf
  - 1.2 l water
  - 800 g cassava for_starch
  - salt
steps:
  - fr: Faites bouillir 20 min dans l’eau mesurée la tête du vivaneau, la citronnelle, l’oignon, les tomates et les piments écrasés.
    en: Boil the snapper head, lemongrass, onion, tomatoes and crushed Scotch bonnets in the measured water for 20 min.
  - fr: Pendant ce temps, épluchez le manioc, retirez le cordon du milieu et faites-le bouillir 30 min dans une casserole à part.
    en: Meanwhile, peel the cassava, remove the cord down the middle and boil it for 30 min in a pan of its own.
    for_starch: true
  - fr: Ôtez la tête, salez et pochez les darnes 8 min avec le basilic.
    en: Remove the head, season and poach the steaks for 8 min with the scent leaf.
  - fr: Versez la soupe sur le manioc égoutté.
    en: Pour the soup over the drained cassava.
    for_starch: true
