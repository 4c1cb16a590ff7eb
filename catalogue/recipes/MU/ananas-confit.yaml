title: {fr: Ananas confit au piment, en: Pineapple with chilli salt}
aliases: [zanana konfi]
summary:
  fr: Ananas au sel pimenté et à la sauce tamarin, vendu en sachet sur les plages.
  en: Pineapple with chilli salt and tamarind sauce, sold in bags on the beaches.
type: snack
servings: 4
minutes: 25
frequency: sometimes
keeps: 1
art: {vessel: leaf, plating: pile, sauce: smooth brown, toppings: [fruit_cubes yellow, chilli]}
ingredients:
  - 1 pineapple
  - 40 g tamarind
  - 2 tbsp brown_sugar
  - 120 ml water
  - 1 red_chilli
  - 0.5 tsp salt
steps:
  - fr: Faites bouillir le tamarin, le sucre roux et l’eau 6 min, passez et laissez refroidir.
    en: Boil the tamarind, brown sugar and water for 6 min, sieve and leave to cool.
  - fr: Épluchez l’ananas, ôtez les yeux en spirale et taillez-le en bâtons.
    en: Peel the pineapple, cut out the eyes in a spiral and slice into sticks.
  - fr: Écrasez le piment avec le sel, secouez-y les fruits et arrosez de sauce.
    en: Crush the chilli with the salt, shake the fruit in it and drizzle with the sauce.
