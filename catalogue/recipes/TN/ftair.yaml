title: {fr: Ftira à l’œuf, en: Ftira with egg}
aliases: [ftaïr, ftayer, فطيرة بالعظمة, فطاير]
summary:
  fr: Large beignet salé au centre craquant où l’on casse un œuf, spécialité matinale des artisans de Ghomrassen.
  en: A wide savoury fritter with an egg in its crisp centre, the morning speciality of Ghomrassen’s fryers.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 150
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: crown, base: flatbread gold, toppings: [poached_egg]}
ingredients:
  - 200 g wheat_flour
  - 70 g fine_semolina
  - 1 tsp dried_yeast
  - 210 ml water | tiède | warm
  - 4 egg
  - 750 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Battez farine, semoule, levure, eau et sel en une pâte très souple, 10 min, et laissez-la lever 2 h à couvert.
    en: Beat the flour, semolina, yeast, water and salt to a very soft dough for 10 min, and leave it to rise, covered, for 2 h.
  - fr: Étirez une portion en disque, très fin au milieu avec un gros bourrelet, et posez-le sur l’huile à 185 °C.
    en: Stretch a portion into a disc, very thin in the middle with a fat rim, and lay it on the oil at 185 °C.
  - fr: Retournez après 1 min, glissez un œuf dans le creux et arrosez-le d’huile à la louche jusqu’à ce que le blanc soit pris, soit encore 2 min par fournée.
    en: Turn after 1 min, slide an egg into the hollow and ladle oil over it until the white has set, another 2 min per batch.
  - fr: Égouttez et servez pendant que vous faites la suivante.
    en: Drain and serve while you make the next.
