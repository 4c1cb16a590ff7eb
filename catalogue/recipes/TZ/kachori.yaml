title: {fr: Kachori de Zanzibar, en: Zanzibar kachori}
aliases: [kachori]
summary:
  fr: Boules de pomme de terre très citronnées sous une fine pâte frite, pour le goûter.
  en: Balls of sharply limed potato in a thin fried batter, for the afternoon.
type: snack
servings: 6
minutes: 60
frequency: regional
occasions: [iftar]
keeps: 1
art: {vessel: plate, plating: pile, toppings: [fritter yellow, lime, chilli]}
ingredients:
  - 700 g potato
  - 2 lime
  - 10 g ginger | râpé | grated
  - 1 tsp chilli_powder optional
  - 90 g chickpea_flour
  - 110 ml water
  - 500 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Faites cuire les pommes de terre entières 25 min, épluchez-les et écrasez-les à sec.
    en: Boil the potatoes whole for 25 min, skin them and mash them dry.
  - fr: Assaisonnez franchement du jus des citrons verts, du gingembre, du piment en poudre et du sel. Formez des boules de la taille d’une balle de ping-pong.
    en: Season boldly with the lime juice, ginger, chilli powder and salt. Roll into balls the size of a ping-pong ball.
  - fr: Trempez-les dans la farine de pois chiche délayée avec l’eau, puis 3 min par fournée dans l’huile à 185 °C, sans les toucher au début. Égouttez bien.
    en: Dip them in the chickpea flour mixed with the water, then into the oil at 185 °C for 3 min per batch, not touching them at first. Drain well.
