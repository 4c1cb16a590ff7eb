title: {fr: Morogo et ting, en: Morogo with ting}
aliases: [thepe, ting ya mabele]
summary:
  fr: Amarante sauvage à la pomme de terre, avec la pâte de sorgho fermenté des tables du Limpopo et du Nord-Ouest.
  en: Wild amaranth with potato, beside the soured sorghum pap of Limpopo and North West tables.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
advance:
  hours: 48
  fr: Mouillez la farine de sorgho de son volume d’eau tiède et laissez-la aigrir dans un récipient propre et couvert ; elle ne doit pas moisir.
  en: Wet the sorghum flour with its own volume of lukewarm water and let it sour in a clean, covered tub; it must show no mould.
art: {vessel: enamel, plating: beside, base: ball brown, sauce: leafy dark_green, toppings: [potato, tomato]}
ingredients:
  - 320 g sorghum_flour
  - 600 g amaranth_leaves
  - 1 potato
  - 2 tomato
  - 1 onion
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Versez le sorgho fermenté dans un volume égal d’eau bouillante, en fouettant, et cuisez ce ting 30 min à feu doux, jusqu’à ce qu’il soit ferme.
    en: Whisk the soured sorghum into an equal volume of boiling water and cook this ting over low heat for 30 min, until stiff.
  - fr: Pendant ce temps, cuisez l’amarante et la pomme de terre en dés 15 min dans un fond d’eau.
    en: Meanwhile, cook the amaranth leaves and diced potato in a little water for 15 min.
  - fr: Pendant ce temps, faites frire l’oignon et les tomates 8 min dans l’huile.
    en: Meanwhile, fry the onion and tomatoes in the oil for 8 min.
  - fr: Ajoutez-les aux feuilles, salez, écrasez la pomme de terre pour lier et servez avec le ting.
    en: Add them to the leaves, season, crush the potato to bind and serve with the ting.
