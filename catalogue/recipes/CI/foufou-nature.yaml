title: {fr: Foufou, en: Foufou}
summary:
  fr: Du plantain écrasé à l’huile rouge, plus friable que le foutou, pour les sauces claires du Sud.
  en: Plantain mashed with red oil, more crumbly than foutou, for the thin sauces of the south.
type: side
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: beside, base: ball orange}
ingredients:
  - 5 ripe_plantain | tout juste jaunes | only just yellow
  - 2 tbsp palm_oil
  - 1.5 l water
  - 0.5 tsp salt
steps:
  - fr: Pelez les plantains, ouvrez-les pour gratter les graines noires et cuisez-les 20 min dans l’eau bouillante.
    en: Peel the plantains, open them to scrape out the black seeds and cook them in the boiling water for 20 min.
  - fr: "Égouttez et écrasez à chaud avec l’huile de palme et le sel, sans piler : la pâte ne doit pas devenir élastique."
    en: Drain and mash while hot with the palm oil and salt, without pounding, as it must not turn stretchy.
  - fr: Serrez chaque part dans un bol et retournez-la sur l’assiette.
    en: Press each helping into a bowl and turn it on to the plate.
