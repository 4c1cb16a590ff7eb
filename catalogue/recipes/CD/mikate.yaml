title: {fr: Mikate, en: Mikate}
aliases: [mikaté, beignets congolais]
summary:
  fr: Beignets ronds à la vanille que l’on trempe dans la pâte d’arachide, le matin sur le chemin du travail.
  en: Round vanilla doughnuts dipped in peanut butter, eaten in the morning on the way to work.
type: snack
meals: [breakfast]
servings: 6
minutes: 155
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pile, sauce: creamy tan, toppings: [fritter gold]}
ingredients:
  - 380 g wheat_flour
  - 60 g sugar
  - 2 sachet vanilla_sugar
  - 1.5 tsp dried_yeast
  - 330 ml water | tiède | lukewarm
  - 0.5 tsp salt
  - 80 g peanut_paste
  - 1 l vegetable_oil for_frying
steps:
  - fr: Laissez la levure s’activer 5 min dans l’eau avec le sucre et le sucre vanillé.
    en: Leave the yeast to froth for 5 min in the water with the sugar and vanilla sugar.
  - fr: Ajoutez la farine et le sel et claquez la pâte contre le bol jusqu’à ce qu’elle s’étire. Laissez-la tripler 2 h sous un linge.
    en: Add the flour and salt and slap the batter against the bowl until it stretches. Let it triple for 2 h under a cloth.
  - fr: La main mouillée, laissez tomber des boulettes dans l’huile à 170 °C. Faites-les rouler 5 min par fournée, jusqu’à ce qu’elles soient brun doré.
    en: With a wet hand, drop small balls into the oil at 170 °C. Keep them rolling for 5 min per batch, until golden brown.
  - fr: Servez chaud, avec la pâte d’arachide dans une coupelle.
    en: Serve hot, with the peanut butter in a small dish.
