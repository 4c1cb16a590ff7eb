title: {fr: Assida de maïs, en: Maize asida}
aliases: [posho]
summary:
  fr: La pâte de maïs blanc, ferme et sans sel, qui accompagne les sauces de feuilles et de poisson à Djouba.
  en: The firm, unsalted white maize porridge that goes with leaf and fish sauces in Juba.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
same_as: ke-ugali
art: {vessel: clay, plating: pool, base: ball}
ingredients:
  - 350 g maize_flour | blanche | white
  - 1 l water
steps:
  - fr: Quand l’eau commence à fumer, jetez-y une poignée de farine de maïs et attendez qu’elle bouille.
    en: When the water starts to steam, throw in a handful of the maize flour and wait for it to boil.
  - fr: Versez le reste petit à petit et retournez la masse au bâton pendant 12 min, à feu moyen, jusqu’à ce qu’elle sente le maïs grillé.
    en: Feed in the rest little by little and fold the mass over with a stick for 12 min on medium heat, until it smells of toasted maize.
  - fr: Lissez l’assida avec une assiette mouillée et renversez-la sur le plateau commun.
    en: Smooth the asida with a wet plate and upend it onto the shared tray.
