title: {fr: Ugali, en: Ugali}
aliases: [sima, sembe, kuon, obusuma, ngima]
summary:
  fr: Pâte ferme de maïs blanc, sans sel, que l’on détache du bout des doigts pour saisir sauces et légumes.
  en: A stiff, unsalted white maize meal, pinched off with the fingers to scoop up stews and greens.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: ball}
ingredients:
  - 900 ml water
  - 360 g maize_flour | blanche | white
steps:
  - fr: Quand l’eau bout à gros bouillons, jetez-y une poignée de farine de maïs et attendez que l’ébullition reprenne.
    en: When the water is at a rolling boil, throw in a handful of the maize flour and wait for it to bubble again.
  - fr: Sur feu moyen, ajoutez le reste peu à peu et travaillez 4 min à la spatule en bois, en pressant la pâte contre la paroi pour chasser les grumeaux.
    en: Over medium heat, add the rest gradually and work for 4 min with a wooden paddle, pressing against the side of the pan to clear any lumps.
  - fr: "Rassemblez en dôme, couvrez et laissez 10 min à feu doux en retournant à mi-cuisson : une odeur de maïs grillé annonce qu’il est cuit."
    en: "Gather into a dome, cover and leave on low heat for 10 min, turning halfway: a smell of roasted maize means it is done."
  - fr: Retournez la casserole sur une assiette et tranchez l’ugali bien chaud.
    en: Upend the pan over a plate and slice the ugali while hot.
