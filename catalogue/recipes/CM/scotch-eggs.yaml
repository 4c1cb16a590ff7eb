title: {fr: Œufs en croûte de poisson, en: Cameroonian Scotch eggs}
aliases: [scotch egg, boulettes aux œufs]
summary:
  fr: Œufs durs enrobés d’une farce de poisson, panés et frits, servis aux fêtes et vendus dans la rue.
  en: Hard-boiled eggs wrapped in a fish paste, crumbed and fried, served at parties and sold in the street.
type: snack
servings: 6
minutes: 65
frequency: sometimes
occasions: [ceremony]
keeps: 1
art: {vessel: plate, plating: pile, toppings: [fritter brown, egg]}
ingredients:
  - 6 egg | à faire durcir | for boiling
  - 1 egg | battu, pour la farce | beaten, for the paste
  - 3 mackerel | vidés | gutted
  - 0.5 onion
  - 2 clove garlic
  - 8 sprig parsley
  - 3 tbsp wheat_flour
  - 70 g breadcrumbs
  - 750 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Faites durcir les œufs entiers 9 min à l’eau bouillante, puis refroidissez-les.
    en: Hard-boil the whole eggs for 9 min, then cool them.
  - fr: Cuisez les maquereaux 10 min à l’eau frémissante, ôtez peau et arêtes et pressez la chair.
    en: Cook the mackerel for 10 min in simmering water, remove skin and bones and squeeze the flesh.
  - fr: Pilez-la avec l’oignon, l’ail, le persil et le sel, puis liez avec la farine et l’œuf battu.
    en: Pound it with the onion, garlic, parsley and the salt, then bind with the flour and beaten egg.
  - fr: Moulez cette farce autour des œufs écalés, sans laisser de fente, et roulez-les dans la chapelure.
    en: Mould this paste around the shelled eggs, leaving no cracks, and roll them in the breadcrumbs.
  - fr: Plongez-les 5 min par fournée dans l’huile à 175 °C et coupez-les en deux pour servir.
    en: Lower into the oil at 175 °C for 5 min per batch and halve to serve.
