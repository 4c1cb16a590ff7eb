title: {fr: Pain à la pâte d’arachide, en: Bread with fresh peanut paste}
summary:
  fr: Baguette tartinée d’arachides tout juste moulues, le petit-déjeuner des écoliers de Brazzaville.
  en: Baguette spread with freshly ground peanuts, the breakfast of Brazzaville schoolchildren.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
same_as: cd-pain-mwamba
art: {vessel: board, plating: beside, base: baguette, sauce: creamy caramel, toppings: [peanut, banana]}
ingredients:
  - 130 g raw_peanuts
  - 1 baguette
  - 2 banana
  - 1 pinch salt
steps:
  - fr: Grillez les arachides 12 min à feu moyen, frottez-les dans un torchon et soufflez les peaux.
    en: Roast the peanuts for 12 min over medium heat, rub them in a cloth and blow away the skins.
  - fr: Mixez-les encore chaudes avec le sel pendant 5 min, jusqu’à ce que la poudre devienne une pâte coulante.
    en: Blend them while warm with the salt for 5 min, until the powder becomes a runny paste.
  - fr: Étalez dans la baguette ouverte et mangez avec les bananes.
    en: Spread inside the opened baguette and eat with the bananas.
