title: {fr: Pieds de mouton et ujeqe, en: Trotters with ujeqe}
aliases: [amanqina, ujeqe]
summary:
  fr: Pieds fondants et gros pain zoulou à la vapeur, le repas des lendemains de cérémonie.
  en: Melting trotters with a big Zulu steamed loaf, the meal for the day after a ceremony.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 200
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: za-ujeqe, dish: {fr: Pieds de mouton, en: Trotters}, alternatives: [za-stywe-pap, za-samp]}
art: {vessel: enamel, plating: beside, base: loaf cream, sauce: onion gold, toppings: [chop tan, chilli green]}
ingredients:
  - 6 sheep_trotters | nettoyés et fendus | cleaned and split
  - 1 onion
  - 2 tsp curry_powder
  - 1 green_chilli optional
  - 360 g wheat_flour for_starch
  - 1.5 tsp dried_yeast for_starch
  - 1 tbsp sugar for_starch
  - 230 ml water for_starch | tiède, pour le pain | lukewarm, for the bread
  - 0.75 tsp salt for_starch | pour le pain | for the bread
  - salt
steps:
  - fr: Immergez les pieds de mouton dans de l’eau salée et laissez-les frémir 2 h 45, jusqu’à ce que les os se déboîtent.
    en: Submerge the sheep trotters in salted water and simmer for 2 h 45, until the bones come apart.
  - fr: Pendant ce temps, pétrissez la farine avec la levure, le sucre, du sel et l’eau mesurée. Laissez lever 1 h dans un bol en émail chemisé de papier cuisson.
    en: Meanwhile, knead the flour with the yeast, sugar, salt and measured water. Leave to rise for 1 h in an enamel bowl lined with baking paper.
    for_starch: true
  - fr: Pendant ce temps, une fois la pâte levée, posez le bol dans une marmite d’eau bouillante à mi-hauteur et laissez cuire à couvert 1 h. Coupez cet ujeqe en quartiers.
    en: Meanwhile, once the dough has risen, stand the bowl in a pot with boiling water halfway up it and cook, covered, for 1 h. Cut this ujeqe into wedges.
    for_starch: true
  - fr: Ajoutez aux pieds l’oignon et le piment hachés et le curry, puis faites réduire 25 min.
    en: Add the chopped onion and chilli and the curry powder to the trotters, then reduce for 25 min.
