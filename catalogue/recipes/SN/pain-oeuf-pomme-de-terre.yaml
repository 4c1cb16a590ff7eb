title: {fr: Pain œuf et pomme de terre, en: Egg and potato baguette}
summary:
  fr: Œuf dur et pomme de terre écrasés à la mayonnaise, le sandwich monté au comptoir de la boutique.
  en: Boiled egg and potato crushed with mayonnaise, the sandwich made up at the corner shop counter.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
goes_with: [sn-cafe-touba, sn-kinkeliba]
art: {vessel: board, plating: pile, toppings: [sandwich, egg]}
ingredients:
  - 2 potato | en rondelles | sliced
  - 4 egg
  - 1 baguette
  - 2 tbsp mayonnaise
  - 0.5 onion | en fines lamelles | thinly sliced
  - 2 pinch black_pepper
  - salt
steps:
  - fr: Cuisez les pommes de terre et les œufs 11 min dans la même eau bouillante. Égouttez, puis écalez les œufs.
    en: Cook the potatoes and eggs in the same boiling water for 11 min. Drain, then shell the eggs.
  - fr: Fendez la baguette et enduisez l’intérieur de mayonnaise.
    en: Split the baguette and coat the inside with mayonnaise.
  - fr: Écrasez les pommes de terre tièdes à même le pain, tranchez les œufs dessus et finissez par l’oignon, le poivre et le sel.
    en: Crush the warm potatoes straight onto the bread, slice the eggs over them and finish with the onion, pepper and salt.
