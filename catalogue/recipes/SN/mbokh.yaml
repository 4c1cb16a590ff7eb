title: {fr: Maïs grillé de l’hivernage, en: Rainy-season grilled maize}
aliases: [mboq, mbokh]
summary:
  fr: Épis rôtis sur le fourneau et plongés dans l’eau salée, l’en-cas des fins d’après-midi de septembre.
  en: Cobs roasted on the brazier and dunked in salt water, the snack of September afternoons.
type: snack
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [corn]}
ingredients:
  - 4 corn_cob
  - 300 ml water
  - 1 tsp salt
steps:
  - fr: Effeuillez les épis de maïs en gardant les plus belles feuilles. Faites fondre le sel dans l’eau.
    en: Husk the corn cobs, keeping the best leaves. Dissolve the salt in the water.
  - fr: Rôtissez les épis 12 min tout près des braises, en les tournant dès que les grains crépitent.
    en: Roast the cobs close to the embers for 12 min, turning as soon as the kernels crackle.
  - fr: Roulez-les dans l’eau salée, séchez-les 1 min sur le feu et servez-les dans une feuille.
    en: Roll them in the salt water, dry over the fire for 1 min and hand them out in a husk.
