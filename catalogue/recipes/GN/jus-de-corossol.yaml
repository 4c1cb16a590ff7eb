title: {fr: Jus de corossol, en: Soursop juice}
summary:
  fr: Le nectar blanc et acidulé des cours de Basse-Guinée, bu glacé l’après-midi.
  en: The tangy white nectar of Lower Guinea’s courtyards, drunk iced in the afternoon.
type: drink
servings: 4
minutes: 20
frequency: sometimes
keeps: 1
freezes: true
same_as: cm-jus-de-corossol
art: {vessel: glass, plating: pool, sauce: creamy white, toppings: [lime, ice]}
ingredients:
  - 1 soursop | souple sous le doigt | soft to the touch
  - 700 ml water
  - 50 g sugar
  - 1 lime
  - 8 ice | en cubes | cubes
steps:
  - fr: Pelez le corossol et retirez une à une toutes les graines noires, qui ne se mangent pas.
    en: Peel the soursop and pick out every one of the black seeds, which must not be eaten.
  - fr: Pétrissez la pulpe dans l’eau 5 min et pressez-la à travers une passoire.
    en: Knead the pulp in the water for 5 min and press it through a sieve.
  - fr: Ajoutez le sucre, le jus du citron vert et les glaçons.
    en: Add the sugar, lime juice and ice.
