title: {fr: Gebna bel tamatem, en: Gebna bel tamatem}
aliases: [gebna bel outa, جبنة بالطماطم]
summary:
  fr: Fromage en saumure écrasé avec de la tomate, sur la table du matin comme du souper.
  en: Salty white cheese mashed with tomato, on the table at breakfast and at supper alike.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
starch: {side: eg-pain-baladi, dish: {fr: Gebna bel tamatem, en: Gebna bel tamatem}, alternatives: [et-dabo]}
art: {vessel: clay, plating: beside, base: chapati tan, sauce: chunky cream, toppings: [tomato, cucumber, mint]}
ingredients:
  - 180 g feta | à la place du domiati | in place of domiati cheese
  - 3 tomato
  - 1 cucumber
  - 2 tsp olive_oil
  - 1 tsp dried_mint optional
  - 4 pita for_starch | ou pain baladi | or baladi bread
steps:
  - fr: Réduisez la feta en pommade à la fourchette avec l’huile.
    en: Fork the feta to a paste with the oil.
  - fr: Taillez les tomates et le concombre en très petits dés et mêlez-les au fromage avec leur jus.
    en: Dice the tomatoes and cucumber very small and stir into the cheese with their juice.
  - fr: Émiettez la menthe dessus.
    en: Crumble the mint on top.
  - fr: Servez avec le pain pita, grillé 1 min.
    en: Serve with the pitta, toasted for 1 min.
    for_starch: true
