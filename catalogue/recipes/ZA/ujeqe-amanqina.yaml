title: {fr: Pieds de mouton et ujeqe, en: Trotters with ujeqe}
aliases: [amanqina, ujeqe]
summary:
  fr: Pieds fondants et gros pain zoulou à la vapeur, le repas des lendemains de cérémonie.
  en: Melting trotters with a big Zulu steamed loaf, the meal for the day after a ceremony.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 200
art: {vessel: enamel, plating: beside, base: loaf cream, sauce: onion gold, toppings: [chop tan, chilli green]}
ingredients:
  - 6 sheep_trotters | nettoyés et fendus | cleaned and split
  - 1 onion
  - 2 tsp curry_powder
  - 1 green_chilli
  - 360 g wheat_flour
  - 1.5 tsp dried_yeast
  - 1 tbsp sugar
  - 230 ml water | tiède, pour le pain | lukewarm, for the bread
  - salt
steps:
  - fr: Immergez les pieds de mouton dans de l’eau salée et laissez-les frémir 2 h 45, jusqu’à ce que les os se déboîtent.
    en: Submerge the sheep trotters in salted water and simmer for 2 h 45, until the bones come apart.
  - fr: Pendant ce temps, pétrissez la farine avec la levure, le sucre, du sel et l’eau mesurée. Laissez lever 1 h dans un bol en émail chemisé de papier cuisson.
    en: Meanwhile, knead the flour with the yeast, sugar, salt and measured water. Leave to rise for 1 h in an enamel bowl lined with baking paper.
  - fr: Pendant ce temps, une fois la pâte levée, posez le bol dans une marmite d’eau bouillante à mi-hauteur et laissez cuire à couvert 1 h.
    en: Meanwhile, once the dough has risen, stand the bowl in a pot with boiling water halfway up it and cook, covered, for 1 h.
  - fr: Ajoutez aux pieds l’oignon et le piment hachés et le curry, faites réduire 25 min et servez avec l’ujeqe en quartiers.
    en: Add the chopped onion and chilli and the curry powder to the trotters, reduce for 25 min and serve with wedges of the ujeqe.
