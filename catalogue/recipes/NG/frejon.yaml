title: {fr: Frejon, en: Frejon}
summary:
  fr: Purée douce de haricots au lait de coco, héritée des Brésiliens de Lagos et servie avec du poisson le Vendredi saint.
  en: A sweet bean and coconut purée handed down by Lagos’s Brazilians and served with fish on Good Friday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
festive: true
frequency: rare
occasions: [easter]
keeps: 2
art: {vessel: plate, plating: beside, base: mash brown, sauce: smooth red, toppings: [fish_steak]}
ingredients:
  - 300 g black_eyed_peas | brun ou noir | brown or black
  - 300 ml coconut_milk
  - 3 cloves
  - 2 tbsp sugar
  - 600 g red_snapper | en darnes | in steaks
  - 4 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 2 tbsp vegetable_oil
  - 4 tbsp gari optional
  - salt
steps:
  - fr: Faites bouillir le niébé 10 min à feu vif, puis 1 h à feu doux, sans l’assaisonner, jusqu’à ce qu’il soit très tendre.
    en: Boil the black-eyed beans over high heat for 10 min, then over low heat for 1 h, unseasoned, until very tender.
  - fr: Égouttez-le, mixez-le avec le lait de coco et remettez-le sur le feu avec les clous de girofle et le sucre. Remuez 20 min, jusqu’à obtenir une purée coulante.
    en: Drain, blend with the coconut milk and return to the heat with the cloves and sugar. Stir for 20 min, to a flowing purée.
  - fr: Pendant ce temps, faites réduire 10 min dans l’huile les tomates, l’oignon et le piment mixés. Salez et pochez-y le vivaneau 10 min.
    en: Meanwhile, reduce the blended tomatoes, onion and Scotch bonnet in the oil for 10 min. Season and poach the red snapper in it for 10 min.
  - fr: Retirez les clous de girofle, saupoudrez le frejon de gari et posez le poisson en sauce à côté.
    en: Remove the cloves, sprinkle the frejon with the gari and set the fish and its sauce beside it.
