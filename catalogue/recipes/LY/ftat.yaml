title: {fr: Ftat, en: Ftat}
aliases: [ftat misrati, fteera]
summary:
  fr: Fines galettes pliées de Misrata, déchirées au petit-déjeuner et trempées dans le miel.
  en: Thin folded flatbreads from Misrata, torn at breakfast and dipped in honey.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 70
art: {vessel: basket, plating: beside, base: chapati, sauce: clear gold, toppings: []}
ingredients:
  - 260 g wheat_flour
  - 160 ml water
  - 3 tbsp olive_oil
  - 2.5 tbsp honey
  - 0.5 tsp salt
steps:
  - fr: Pétrissez farine, sel et eau 8 min, sans levain. Roulez des boules dans un peu d’huile et laissez-les 40 min.
    en: Knead the flour, salt and water for 8 min, with no leaven. Roll balls of it in a little oil and leave for 40 min.
  - fr: Tirez chaque boule en une feuille translucide, badigeonnez d’huile et ramenez les bords vers le centre.
    en: Pull each ball into a translucent sheet, brush with oil and bring the edges in to the centre.
  - fr: Élargissez de nouveau et saisissez 2 min par face sur une plaque de fonte, jusqu’à l’apparition de cloques brunes. Servez avec le miel.
    en: Widen it again and sear for 2 min a side on a cast-iron griddle, until brown blisters appear. Serve with the honey.
