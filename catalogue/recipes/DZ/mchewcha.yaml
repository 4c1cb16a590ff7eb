title: {fr: Mchewcha, en: Mchewcha}
aliases: [tahboult n tmellalin, mchawcha, مشوشة]
summary:
  fr: Épaisse omelette kabyle imbibée de miel, préparée le matin pour les jeunes mères et les invités.
  en: A thick Kabyle omelette cake soaked in honey, made in the morning for new mothers and guests.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: regional
keeps: 0
art: {vessel: skillet, plating: pool, base: omelette gold, toppings: [], finish: syrup}
ingredients:
  - 4 egg
  - 50 g fine_semolina
  - 40 g wheat_flour
  - 1 tsp baking_powder
  - 2 tbsp olive_oil
  - 5 tbsp honey
  - 1 pinch salt
steps:
  - fr: Fouettez les œufs et le sel en mousse, puis ajoutez semoule, farine et levure chimique.
    en: Whisk the eggs and salt to a foam, then add the semolina, flour and baking powder.
  - fr: Versez dans une petite poêle où chauffe l’huile, couvrez et laissez gonfler 7 min à feu doux.
    en: Pour into a small pan holding the hot oil, cover and let it puff over low heat for 7 min.
  - fr: Retournez à l’aide d’une assiette et dorez l’autre face 4 min.
    en: Turn it with the help of a plate and brown the other side for 4 min.
  - fr: Coupez en parts et faites-leur boire le miel tiédi.
    en: Cut into wedges and let them soak up the warmed honey.
