title: {fr: Beignets de banane à la muscade, en: Nutmeg banana fritters}
summary:
  fr: Petites galettes de banane sans œuf ni lait, poêlées pour le thé du matin.
  en: Little banana cakes without egg or milk, pan-fried for morning tea.
type: snack
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [dj-the-au-lait]
art: {vessel: plate, plating: pile, toppings: [round_pancake caramel, banana], finish: syrup}
ingredients:
  - 4 banana | bien tachetées | well speckled
  - 120 g wheat_flour
  - 2 pinch nutmeg
  - 3 tbsp water
  - 3 tbsp vegetable_oil
  - 1 tbsp honey optional
steps:
  - fr: Réduisez les bananes en purée et ajoutez la farine, la muscade et l’eau ; la pâte tombe lourdement de la cuillère.
    en: Purée the bananas and add the flour, nutmeg and water; the batter should drop heavily from a spoon.
  - fr: Déposez-en des cuillerées dans l’huile, à feu moyen, et aplatissez-les un peu.
    en: Drop spoonfuls into the oil over medium heat and flatten them slightly.
  - fr: Retournez après 3 min, quand le bord caramélise, cuisez encore 2 min et servez avec le miel.
    en: Turn after 3 min, when the rim caramelises, cook for 2 min more and serve with the honey.
