title: {fr: Goula-goula, en: Goula-goula}
aliases: [gulagula]
summary:
  fr: Petits beignets ronds et sucrés, vendus le matin et à la rupture du jeûne.
  en: Small, round sweet fritters, sold in the morning and when the fast is broken.
type: snack
meals: [breakfast]
servings: 6
minutes: 90
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: calabash, plating: pile, toppings: [fritter brown]}
ingredients:
  - 300 g wheat_flour
  - 110 g sugar
  - 280 ml milk | tiède | warm
  - 1 tsp dried_yeast
  - 1 tsp vanilla_extract
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Dissolvez le sucre et la levure dans le lait avec la vanille, puis battez-y la farine en pâte épaisse.
    en: Dissolve the sugar and yeast in the milk with the vanilla, then beat in the flour to make a thick batter.
  - fr: Laissez-la buller 1 h à couvert.
    en: Leave it covered to bubble for 1 h.
  - fr: Faites tomber de petites boules dans l’huile à 165 °C et roulez-les 5 min par fournée avec l’écumoire, jusqu’à obtenir un brun uniforme. Égouttez.
    en: Drop small balls into the oil at 165 °C and roll them about with a slotted spoon for 5 min per batch, until evenly brown. Drain.
