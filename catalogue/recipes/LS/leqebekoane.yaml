title: {fr: Leqebekoane, en: Leqebekoane}
aliases: [maqebekoane, Basotho steamed bread]
summary:
  fr: Boules de pain complet cuites à la vapeur dans la marmite, tranchées le matin ou pour les visiteurs.
  en: Rounds of wholemeal bread steamed in the pot, sliced in the morning or for visitors.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 165
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-rooibos]
art: {vessel: basket, plating: pile, toppings: [bun tan]}
ingredients:
  - 480 g wholemeal_flour
  - 1 sachet dried_yeast
  - 1 tbsp sugar
  - 1 tsp salt
  - 340 ml water | tiède | lukewarm
steps:
  - fr: Pétrissez du poing la farine complète, la levure, le sucre, le sel et l’eau pendant 10 min.
    en: Knead the wholemeal flour, yeast, sugar, salt and water with your fist for 10 min.
  - fr: Couvrez et laissez lever 1 h 15 au chaud, puis formez de grosses boules et laissez-les regonfler 15 min.
    en: Cover and leave to rise somewhere warm for 1 h 15, then shape large balls and let them puff up again for 15 min.
  - fr: Posez-les sur une grille garnie de papier cuisson, au-dessus de quelques centimètres d’eau bouillante.
    en: Set them on a rack lined with baking paper above a few centimetres of boiling water.
  - fr: Fermez bien et cuisez 50 min sans ouvrir. Le pain est prêt quand sa peau est luisante et sa mie sèche.
    en: Close tightly and steam for 50 min without opening. The bread is ready when its skin is shiny and its crumb dry.
