title: {fr: Njahi aux bananes, en: Njahi with bananas}
aliases: [njahe, mukimo wa njahi]
summary:
  fr: Doliques noirs pilés avec des bananes vertes et mûres, le plat kikuyu des jeunes mères et des fiançailles.
  en: Black lablab beans pounded with green and ripe bananas, the Kikuyu dish for new mothers and betrothals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 140
frequency: regional
occasions: [ceremony]
keeps: 3
advance:
  hours: 12
  fr: Faites tremper les doliques lablab dans un grand saladier d’eau.
  en: Soak the lablab beans in a large bowl of water.
art: {vessel: calabash, plating: crown, base: mash brown, toppings: [beans black, banana]}
ingredients:
  - 280 g lablab_beans | noirs | black
  - 5 green_banana
  - 3 banana | bien mûres | fully ripe
  - salt
steps:
  - fr: "Égouttez les doliques et faites-les bouillir fort 15 min, à découvert, dans une eau propre. Jetez cette eau : crus, ils sont toxiques."
    en: Drain the lablab beans and boil them hard, uncovered, in clean water for 15 min. Discard this water, as they are toxic raw.
  - fr: Recouvrez d’eau et cuisez 1 h 20, jusqu’à ce qu’ils soient tout à fait tendres.
    en: Cover with water again and cook for 1 h 20, until completely soft.
  - fr: Ajoutez les bananes vertes pelées et du sel, et cuisez 20 min. Mettez enfin les bananes mûres pelées et cuisez encore 5 min.
    en: Add the peeled green bananas and salt and cook for 20 min. Put in the peeled ripe bananas and cook for 5 min more.
  - fr: Égouttez et pilez en une purée ferme, sombre et légèrement sucrée.
    en: Drain and pound to a firm, dark, faintly sweet mash.
