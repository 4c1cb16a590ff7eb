title: {fr: Accara, en: Accara}
aliases: [akara, pain accara, beignets de niébé]
summary:
  fr: Beignets légers de niébé et leur sauce tomate aux oignons, vendus le matin et à la sortie de l’école.
  en: Airy black-eyed bean fritters with a tomato and onion sauce, sold in the morning and after school.
type: snack
meals: [breakfast]
servings: 4
minutes: 80
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [sn-sauce-kaani, sn-cafe-touba]
same_as: bf-samsa
advance:
  hours: 6
  fr: Laissez gonfler le niébé dans un grand saladier d’eau.
  en: Leave the black-eyed beans to swell in a large bowl of water.
art: {vessel: enamel, plating: pile, sauce: onion red, toppings: [fritter gold]}
ingredients:
  - 250 g black_eyed_peas
  - 2 onion
  - 100 ml water
  - 1 pinch bicarbonate
  - 600 ml vegetable_oil for_frying
  - 2 tbsp tomato_paste
  - 0.5 scotch_bonnet optional | haché | chopped
  - 1 tbsp vinegar
  - 0.75 tsp salt
steps:
  - fr: Frottez le niébé entre vos paumes dans une bassine d’eau et videz les peaux qui flottent. Recommencez jusqu’à ce que les grains soient tout blancs.
    en: Rub the beans between your palms in a basin of water and pour off the skins that float. Repeat until the beans are all white.
  - fr: Égouttez-les et mixez-les très finement avec l’eau, un quart des oignons, le bicarbonate et du sel, puis fouettez 3 min pour aérer la pâte.
    en: Drain them and blend until very smooth with the water, a quarter of the onions, the bicarbonate and salt, then whisk for 3 min to aerate.
  - fr: Hachez le reste des oignons et cuisez-les 12 min dans un peu d’huile avec le concentré de tomate, le piment, le vinaigre et un trait d’eau.
    en: Chop the remaining onions and cook them for 12 min in a little of the oil with the tomato purée, Scotch bonnet, vinegar and a dash of water.
  - fr: Faites frire la pâte par petites cuillerées dans l’huile à 170 °C, 6 min par fournée, jusqu’à ce que les beignets soient dorés et cuits à cœur. Servez-les nappés de sauce.
    en: Fry small spoonfuls of batter in the oil at 170 °C for 6 min per batch, until golden and cooked through. Serve topped with the sauce.
