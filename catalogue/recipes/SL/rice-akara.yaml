title: {fr: Akara de riz et banane, en: Rice and banana akara}
aliases: [Salone akara]
summary:
  fr: Beignets moelleux de banane et de farine de riz, vendus au bord des routes.
  en: Soft fritters of banana and rice flour, sold at the roadside.
type: snack
meals: [breakfast]
servings: 6
minutes: 60
frequency: sometimes
occasions: [ceremony]
keeps: 0
art: {vessel: basket, plating: pile, toppings: [fritter brown, banana]}
ingredients:
  - 5 banana | tachetées | speckled
  - 220 g rice_flour
  - 40 g sugar
  - 0.5 tsp nutmeg
  - 0.5 tsp bicarbonate
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Fouettez les bananes avec le sucre jusqu’à les liquéfier, puis ajoutez la farine de riz et la muscade.
    en: Whisk the bananas with the sugar until liquid, then add the rice flour and nutmeg.
  - fr: Laissez le riz s’attendrir 30 min et ajoutez le bicarbonate au dernier moment.
    en: Let the rice soften for 30 min and add the bicarbonate at the last moment.
  - fr: Faites frire à la cuillère, 5 min par fournée dans l’huile à 165 °C, jusqu’à obtenir un brun profond. Égouttez bien.
    en: Fry by the spoonful in the oil at 165 °C for 5 min per batch, to a deep brown. Drain well.
