title: {fr: Vary sosoa, en: Vary sosoa}
aliases: [sosoa, sabeda, riz mou]
summary:
  fr: Riz très mou servi dans son eau, qui remplace le riz sec le matin et le soir.
  en: Very soft rice served in its water, which takes the place of dry rice in the morning and evening.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white}
ingredients:
  - 300 g rice
  - 1.7 l water
steps:
  - fr: Lavez rapidement le riz et portez-le à ébullition dans l’eau, sans sel.
    en: Give the rice a quick wash and bring it to the boil in the water, with no salt.
  - fr: Laissez bouillotter 28 min, couvercle entrouvert, jusqu’à ce que les grains s’ouvrent et baignent dans un liquide laiteux. Servez à la louche.
    en: Let it bubble with the lid ajar for 28 min, until the grains open and lie in a cloudy liquid. Serve with a ladle.
