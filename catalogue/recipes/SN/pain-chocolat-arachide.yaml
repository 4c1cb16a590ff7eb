title: {fr: Pain au chocolat d’arachide, en: Peanut chocolate baguette}
summary:
  fr: La pâte à tartiner d’arachide et de cacao que le boutiquier étale sur le pain des écoliers, faite à la maison.
  en: The peanut and cocoa spread that shopkeepers put on schoolchildren’s bread, made at home.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
art: {vessel: board, plating: beside, base: baguette, sauce: smooth dark_brown, toppings: [peanut]}
ingredients:
  - 80 g peanut_paste
  - 1.5 tbsp cocoa_powder
  - 35 g icing_sugar
  - 2 tbsp milk_powder
  - 2 tsp vegetable_oil
  - 1 baguette
steps:
  - fr: Assouplissez la pâte d’arachide 2 min au bain-marie avec l’huile.
    en: Soften the peanut paste with the oil over hot water for 2 min.
  - fr: Tamisez dessus le cacao, le sucre glace et le lait en poudre et battez jusqu’à ce que la pâte brille.
    en: Sift in the cocoa, icing sugar and milk powder and beat until glossy.
  - fr: Étalez en couche épaisse dans la baguette fraîche.
    en: Spread thickly inside the fresh baguette.
