title: {fr: Kinkéliba au lait, en: Kinkeliba with milk}
aliases: [quinquéliba, séxaw, duté]
summary:
  fr: La tisane ambrée du matin et de la rupture du jeûne, bue sucrée dans un grand gobelet.
  en: The amber leaf tea of mornings and fast-breaking, drunk sweet from a big mug.
type: drink
servings: 4
minutes: 25
frequency: everyday
occasions: [iftar, suhoor]
keeps: 0
art: {vessel: cup, plating: pool, sauce: creamy tan, toppings: []}
ingredients:
  - 20 g kinkeliba
  - 1.1 l water
  - 4 sprig mint
  - 50 g milk_powder
  - 40 g sugar
steps:
  - fr: Rincez les feuilles de kinkéliba et faites-les bouillir 15 min dans l’eau, jusqu’à obtenir une teinte acajou.
    en: Rinse the kinkeliba leaves and boil them in the water for 15 min, until it turns mahogany.
  - fr: Coupez le feu, ajoutez la menthe et laissez infuser 3 min.
    en: Turn off the heat, add the mint and infuse for 3 min.
  - fr: Mettez le lait en poudre et le sucre dans les gobelets et filtrez la tisane dessus en remuant.
    en: Put the milk powder and sugar in the mugs and strain the tea over them, stirring.
