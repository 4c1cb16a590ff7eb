title: {fr: Chebakia, en: Chebakia}
aliases: [mkharqa, chebbakia, shebakia, شباكية, مخرقة]
summary:
  fr: Fleurs de pâte au sésame, frites et gorgées de miel, compagnes de la harira pendant le ramadan.
  en: Flowers of sesame dough, fried and steeped in honey, harira’s companion through Ramadan.
type: dessert
servings: 12
minutes: 180
festive: true
frequency: sometimes
occasions: [iftar]
keeps: 7
freezes: true
art: {vessel: plate, plating: pile, toppings: [twist caramel], finish: sesame}
ingredients:
  - 400 g wheat_flour
  - 130 g sesame_seeds | grillées | toasted
  - 2 tsp aniseed
  - 1 tsp cinnamon
  - 2 pinch saffron
  - 2 mastic optional
  - 0.25 tsp salt
  - 1 tsp dried_yeast
  - 60 g butter | fondu | melted
  - 3 tbsp olive_oil
  - 2 tbsp vinegar
  - 4 tbsp orange_blossom_water
  - 80 ml water
  - 500 g honey
  - 1 l vegetable_oil for_frying
steps:
  - fr: Broyez les trois quarts du sésame avec l’anis, le mastic et le safran. Ajoutez farine, cannelle, sel, levure, beurre, huile d’olive, vinaigre, fleur d’oranger et eau, et pétrissez 10 min en pâte ferme. Laissez reposer 20 min.
    en: Grind three quarters of the sesame with the aniseed, mastic and saffron. Add the flour, cinnamon, salt, yeast, butter, olive oil, vinegar, orange blossom water and water, and knead for 10 min to a stiff dough. Rest for 20 min.
  - fr: Abaissez très finement et découpez à la roulette des rectangles grands comme la paume, fendus de quatre entailles parallèles.
    en: Roll very thinly and use a pastry wheel to cut palm-sized rectangles, each with four parallel slits.
  - fr: Passez un doigt dans une bande sur deux, pincez deux coins ensemble et retournez la pâte par le centre pour former une fleur.
    en: Thread a finger through alternate strips, pinch two corners together and turn the dough inside out through the centre to form a flower.
  - fr: Faites frire 6 min par fournée dans l’huile végétale à 165 °C, jusqu’à obtenir un brun ambré.
    en: Fry in the vegetable oil at 165 °C for 6 min per batch, until amber brown.
  - fr: Immergez aussitôt 5 min dans le miel tiédi, égouttez et parsemez du sésame restant.
    en: Sink at once in the warmed honey for 5 min, drain and sprinkle with the remaining sesame.
