title: {fr: Chips masala, en: Chips masala}
aliases: [masala chips, frites masala]
summary:
  fr: Frites roulées dans une sauce tomate collante et épicée, la fringale des soirées de Nairobi.
  en: Chips tossed in a sticky, spicy tomato sauce, the late-night craving of Nairobi.
type: side
servings: 4
minutes: 60
frequency: sometimes
keeps: 0
art: {vessel: plate, plating: crown, base: fries rust, toppings: [lime yellow], finish: herbs}
ingredients:
  - 900 g potato
  - 800 ml vegetable_oil for_frying
  - 2 clove garlic | pilé | crushed
  - 2 tomato | râpées | grated
  - 2 tbsp tomato_paste
  - 1 tsp garam_masala
  - 0.5 tsp chilli_powder optional
  - 0.5 lemon
  - salt
steps:
  - fr: Taillez les pommes de terre en grosses frites, séchez-les et cuisez-les 12 min par fournée dans l’huile à 175 °C, bien dorées. Égouttez bien.
    en: Cut the potatoes into thick chips, dry them and fry in the oil at 175 °C for 12 min per batch, until deep gold. Drain well.
  - fr: Avec une cuillerée de cette huile, faites réduire l’ail, les tomates, le concentré de tomate, le garam masala et le piment en poudre 8 min, en pâte.
    en: In a spoonful of that oil, reduce the garlic, tomatoes, tomato purée, garam masala and chilli powder for 8 min, to a paste.
  - fr: Faites-y sauter les frites 1 min, salez, arrosez du jus du citron et servez avant qu’elles ramollissent.
    en: Toss the chips in it for 1 min, season, sprinkle with the lemon juice and serve before they soften.
