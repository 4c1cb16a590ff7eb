title: {fr: Œufs en croûte de poisson, en: Cameroonian Scotch eggs}
aliases: [scotch egg, boulettes aux œufs]
summary:
  fr: Œufs durs enrobés de poisson épicé au lieu de chair à saucisse, puis frits pour les fêtes et les pauses du matin.
  en: Hard-boiled eggs wrapped in spiced fish and fried, for parties and mid-morning breaks.
type: snack
meals: [breakfast]
servings: 6
minutes: 55
art: {vessel: plate, plating: pile, toppings: [fritter brown, egg]}
ingredients:
  - 7 egg
  - 3 mackerel | vidés | gutted
  - 0.5 onion
  - 2 clove garlic
  - 8 sprig parsley
  - 3 tbsp wheat_flour
  - 70 g breadcrumbs
  - 750 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Faites durcir un œuf par personne, 9 min, et battez le reste.
    en: Hard-boil an egg for each person for 9 min, and beat what is left.
  - fr: Cuisez les maquereaux 10 min à l’eau frémissante, ôtez peau et arêtes et pressez la chair.
    en: Cook the mackerel for 10 min in simmering water, remove skin and bones and squeeze the flesh.
  - fr: Pilez-la avec l’oignon, l’ail, le persil et du sel, puis liez avec la farine et l’œuf battu.
    en: Pound it with the onion, garlic, parsley and salt, then bind with the flour and beaten egg.
  - fr: Moulez cette farce autour des œufs écalés, sans laisser de fente, et roulez-les dans la chapelure.
    en: Mould this paste around the shelled eggs, leaving no cracks, and roll them in the breadcrumbs.
  - fr: Plongez-les 5 min dans l’huile à 175 °C et coupez-les en deux pour servir.
    en: Lower into the oil at 175 °C for 5 min and halve to serve.
