title: {fr: Sellou, en: Sellou}
aliases: [sfouf, slilou, سلو, سفوف]
summary:
  fr: Poudre fondante de farine grillée, d’amandes et de sésame, offerte aux jeunes mères et aux jeûneurs.
  en: A melting crumble of toasted flour, almonds and sesame, given to new mothers and to those fasting.
type: dessert
servings: 12
minutes: 75
festive: true
frequency: sometimes
occasions: [iftar, suhoor, ceremony]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: crown, base: couscous brown, toppings: [almond], finish: sugar}
ingredients:
  - 300 g wheat_flour
  - 180 g almonds
  - 150 g sesame_seeds
  - 80 g icing_sugar
  - 2 tsp cinnamon
  - 2 tsp aniseed
  - 3 mastic
  - 130 g butter
  - 3 tbsp honey
steps:
  - fr: Étalez la farine sur une plaque et grillez-la 40 min au four préchauffé à 180 °C en la remuant souvent, jusqu’à obtenir une couleur de sable mouillé. Tamisez-la.
    en: Spread the flour on a tray and toast in a preheated oven at 180 °C for 40 min, stirring often, until the colour of wet sand. Sift it.
  - fr: Pendant ce temps, grillez au four, sur une autre plaque, les amandes 12 min et le sésame 6 min. Une fois froids, broyez-les avec l’anis et le mastic, en gardant quelques amandes.
    en: Meanwhile, toast the almonds for 12 min and the sesame for 6 min on another tray in the oven. Once cold, grind with the aniseed and mastic, saving a few almonds.
  - fr: Mélangez à la farine avec la cannelle et presque tout le sucre glace. Versez le beurre fondu, sans son dépôt blanc, et le miel, et frottez entre les mains.
    en: Mix into the flour with the cinnamon and most of the icing sugar. Pour in the melted butter, leaving its white sediment, and the honey, and rub between your hands.
  - fr: Montez en pyramide et décorez du reste de sucre et d’amandes.
    en: Heap into a pyramid and decorate with the remaining sugar and almonds.
