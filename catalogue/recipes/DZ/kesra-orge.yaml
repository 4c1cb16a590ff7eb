title: {fr: Kesra d’orge, en: Barley kesra}
aliases: [kesra chaïr, aghroum n temzine, كسرة الشعير]
summary:
  fr: Galette brune des montagnes, mangée le matin avec de l’huile d’olive et des figues sèches.
  en: A brown mountain flatbread, eaten in the morning with olive oil and dried figs.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 70
frequency: sometimes
keeps: 2
freezes: true
goes_with: [ma-lben]
art: {vessel: basket, plating: beside, base: loaf brown, toppings: [date tan]}
ingredients:
  - 280 g barley_flour
  - 120 g fine_semolina
  - 1 tsp dried_yeast
  - 290 ml water | tiède | warm
  - 1 tsp salt
  - 4 tbsp olive_oil
  - 6 dried_figs optional
steps:
  - fr: Malaxez 8 min la farine d’orge, la semoule, la levure, le sel et l’eau. La pâte ressemble à de l’argile et ne s’étire pas.
    en: Work the barley flour, semolina, yeast, salt and water for 8 min. The dough feels like clay and does not stretch.
  - fr: Tapotez-la en petites galettes de 1 cm et laissez-les 40 min sous un linge, jusqu’à ce qu’elles se craquellent.
    en: Pat it into small 1 cm rounds and leave under a cloth for 40 min, until the surface cracks.
  - fr: Cuisez-les 6 min de chaque côté sur une plaque modérément chaude, en les retournant avec une large spatule.
    en: Cook for 6 min on each side on a moderately hot griddle, turning with a wide spatula.
  - fr: Trempez tour à tour galette et figues dans l’huile d’olive.
    en: Dip the flatbread and figs in the olive oil by turns.
