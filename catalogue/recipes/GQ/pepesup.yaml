title: {fr: Pepesup, en: Pepesup}
aliases: [pepe-sup, sopa picante de pescado]
summary:
  fr: Soupe de poisson de mer au piment, à la citronnelle et au messep, partagée entre amis le matin à Malabo.
  en: Sea fish soup with chilli, lemongrass and messep, shared among friends in the morning in Malabo.
type: soup
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 45
art: {vessel: bowl, plating: pool, sauce: clear red, toppings: [fish_steak pink, cassava, chilli]}
ingredients:
  - 1 kg red_snapper | en darnes, avec la tête | in steaks, with the head
  - 2 scotch_bonnet
  - 2 lemongrass
  - 2 tomato
  - 1 onion
  - 6 sprig scent_leaf
  - 1.2 l water
  - 800 g cassava
  - salt
steps:
  - fr: Épluchez le manioc, retirez le cordon du milieu et donnez-lui 30 min d’ébullition dans sa propre casserole.
    en: Peel the cassava, remove the cord down the middle and give it 30 min of boiling in a pan of its own.
  - fr: Pendant ce temps, faites bouillir 20 min dans l’eau mesurée la tête du vivaneau, la citronnelle, l’oignon, les tomates et les piments écrasés.
    en: Meanwhile, boil the snapper head, lemongrass, onion, tomatoes and crushed Scotch bonnets in the measured water for 20 min.
  - fr: Ôtez la tête, salez et pochez les darnes 8 min avec le basilic.
    en: Remove the head, season and poach the steaks for 8 min with the scent leaf.
  - fr: Versez la soupe sur le manioc égoutté.
    en: Pour the soup over the drained cassava.
