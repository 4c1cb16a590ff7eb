title: {fr: Loqmet el-qadi, en: Lokmet el-qadi}
aliases: [zalabya, لقمة القاضي, زلابية]
summary:
  fr: Billes de pâte levée frites deux fois et roulées dans le sirop, vendues en cornet le soir.
  en: Balls of yeast batter, fried twice and rolled in syrup, sold by the cone in the evening.
type: dessert
servings: 6
minutes: 100
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: bowl, plating: pile, toppings: [fritter gold], finish: syrup}
ingredients:
  - 250 g wheat_flour
  - 30 g cornflour
  - 1.5 tsp dried_yeast
  - 270 ml water | tiède | warm
  - 200 g sugar
  - 0.5 lime
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Fouettez la farine, la fécule, la levure et l’eau en une pâte gluante et laissez-la tripler 1 h.
    en: Whisk the flour, cornflour, yeast and water to a sticky batter and let it treble for 1 h.
  - fr: Pendant ce temps, faites fondre le sucre à peine couvert d’eau avec le jus du citron vert, 7 min à ébullition.
    en: Meanwhile, dissolve the sugar, barely covered in water, with the lime juice, boiling for 7 min.
  - fr: Faites sortir la pâte de votre poing en billes, cueillez-les à la cuillère et pochez-les 3 min par fournée dans l’huile à 160 °C.
    en: Squeeze the batter from your fist in balls, scoop them off with a spoon and cook in the oil at 160 °C for 3 min per batch.
  - fr: Replongez-les 2 min par fournée à 185 °C pour qu’elles craquent, puis roulez-les dans le sirop refroidi.
    en: Fry again at 185 °C for 2 min per batch so that they crackle, then roll in the cooled syrup.
