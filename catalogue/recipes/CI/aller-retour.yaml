title: {fr: Aller-retour, en: Aller-retour fish fritters}
aliases: [allers-retours, beignets au poisson]
summary:
  fr: Beignets salés fourrés au poisson, si bons que l’on retourne aussitôt chez la vendeuse.
  en: Savoury fritters filled with fish, so good that you go straight back to the seller.
type: snack
servings: 6
minutes: 100
frequency: sometimes
keeps: 0
goes_with: [ci-puree-de-piment]
art: {vessel: enamel, plating: pile, toppings: [fritter gold, onion, chilli]}
ingredients:
  - 300 g wheat_flour
  - 1 tsp dried_yeast
  - 240 ml water | tiède | lukewarm
  - 1 tin tinned_tuna
  - 1 onion | haché | chopped
  - 1 tbsp tomato_paste
  - 1 green_chilli optional | haché | chopped
  - 1 tsp salt
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Battez la farine, la levure, le sel et l’eau en une pâte épaisse et collante. Faites-la lever 1 h.
    en: Beat the flour, yeast, salt and water to a thick, sticky batter. Let it rise for 1 h.
  - fr: Pendant ce temps, faites revenir le thon égoutté 8 min à feu moyen avec l’oignon, le piment, le concentré de tomate et un filet d’huile, jusqu’à obtenir une farce sèche.
    en: Meanwhile, fry the drained tuna over medium heat for 8 min with the onion, chilli, tomato purée and a dash of the oil, until the filling is dry.
  - fr: Étalez un peu de pâte sur vos doigts mouillés, posez de la farce au milieu et rabattez en fuseau.
    en: Spread a little batter over your wet fingers, put some filling in the middle and fold into an oval.
  - fr: Glissez au fur et à mesure dans l’huile à 170 °C et laissez gonfler et dorer 6 min par fournée. Égouttez bien.
    en: Slide each one into the oil at 170 °C as you go and let it puff and brown for 6 min per batch. Drain well.
