title: {fr: Akoumé, en: Akoumé}
aliases: [akumé, pâte de maïs]
summary:
  fr: La pâte de maïs de tous les jours au Togo, moulée au bol et mangée à la main avec une sauce.
  en: Togo’s everyday maize paste, moulded in a bowl and eaten by hand with a sauce.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 340 g maize_flour
  - 1.2 l water
steps:
  - fr: Fouettez un quart de la farine de maïs dans l’eau froide, portez à ébullition en remuant et laissez bouillonner 5 min. Prélevez un bol de cette bouillie.
    en: Whisk a quarter of the maize flour into the cold water, bring to the boil, stirring, and let it bubble for 5 min. Take out a bowlful of this gruel.
  - fr: Versez le reste de farine et battez 12 min à la spatule sur feu doux, en assouplissant peu à peu avec la bouillie prélevée.
    en: Pour in the rest of the flour and beat with a paddle over low heat for 12 min, softening it little by little with the gruel you took out.
  - fr: Tassez la pâte dans des bols passés sous l’eau et démoulez sur les assiettes.
    en: Pack the paste into bowls rinsed under the tap and unmould on to the plates.
