title: {fr: Patates douces frites, en: Fried sweet potato wedges}
summary:
  fr: Quartiers de patate blanche frits et poudrés de piment, voisins de l’alloco sur l’étal du goûter.
  en: Wedges of white sweet potato fried and dusted with chilli, next to the alloco on the afternoon stall.
type: snack
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
same_as: cf-patates-frites
art: {vessel: enamel, plating: pile, toppings: [cassava gold, onion], finish: spice}
ingredients:
  - 800 g sweet_potato
  - 600 ml vegetable_oil for_frying
  - 0.5 tsp chilli_powder optional
  - 0.5 onion
  - 0.5 tsp salt
steps:
  - fr: Pelez les patates douces, coupez-les en quartiers et plongez-les aussitôt dans de l’eau, pour qu’elles ne noircissent pas.
    en: Peel the sweet potatoes, cut them into wedges and drop them straight into water so that they do not blacken.
  - fr: Essuyez-les et faites-les frire 10 min par fournée dans l’huile à 165 °C, jusqu’à ce que leur surface cloque. Égouttez bien.
    en: Wipe dry and fry in the oil at 165 °C for 10 min per batch, until their surface blisters. Drain well.
  - fr: Secouez-les avec le sel et le piment et parsemez d’oignon cru émincé.
    en: Shake with the salt and chilli powder and scatter with sliced raw onion.
