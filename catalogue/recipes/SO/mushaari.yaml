title: {fr: Mushaari, en: Mushaari}
aliases: [mishaari, boorash]
summary:
  fr: Bouillie fluide au ghee, faite ici d’avoine plutôt que de sorgho ou de blé, prise le matin et pendant le ramadan.
  en: A runny porridge with ghee, made here from oats rather than sorghum or wheat, taken in the morning and in Ramadan.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge beige, toppings: [butter]}
ingredients:
  - 160 g oats
  - 600 ml water
  - 500 ml milk
  - 4 cardamom | gousses fendues | pods, split
  - 3 tbsp sugar
  - 1 tbsp ghee
steps:
  - fr: Faites bouillir l’avoine et la cardamome 10 min dans l’eau, en écrasant les flocons contre la paroi.
    en: Boil the oats and cardamom in the water for 10 min, crushing the flakes against the side.
  - fr: Allongez de lait, ajoutez le sucre et laissez frémir encore 5 min.
    en: Thin with the milk, add the sugar and simmer again for 5 min.
  - fr: Ôtez les gousses et faites briller chaque bol d’un peu de ghee.
    en: Pick out the pods and gloss each bowl with a little ghee.
