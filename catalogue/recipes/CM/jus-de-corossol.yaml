title: {fr: Jus de corossol, en: Soursop juice}
aliases: [jus de sabasaba]
summary:
  fr: Nectar blanc, épais et acidulé, pressé à la maison quand le corossolier de la cour donne.
  en: A thick, tangy white nectar, pressed at home when the soursop tree in the yard is bearing.
type: drink
servings: 4
minutes: 20
frequency: sometimes
keeps: 1
freezes: true
art: {vessel: glass, plating: pool, sauce: frothy white, toppings: [lime]}
ingredients:
  - 1 soursop | souple sous le doigt | soft to the touch
  - 700 ml water | glacée | ice-cold
  - 3 tbsp sugar
  - 1 lime
steps:
  - fr: Pelez le corossol et retirez à la main toutes les graines noires, qui sont toxiques et ne doivent pas être mixées.
    en: Peel the soursop and pick out every black seed by hand, as they are toxic and must not be blended.
  - fr: Mixez la pulpe 1 min avec l’eau et le sucre.
    en: Blend the pulp for 1 min with the water and sugar.
  - fr: Tamisez pour retenir les fibres et relevez du jus de citron vert.
    en: Sieve out the fibres and sharpen with the lime juice.
