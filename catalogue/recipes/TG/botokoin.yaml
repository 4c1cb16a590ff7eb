title: {fr: Botokoin, en: Botokoin}
aliases: [botoquin]
summary:
  fr: Les beignets de la bouillie du matin, souvent ronds, ici découpés dans une pâte pétrie.
  en: The doughnuts that go with morning porridge, often round, here cut from a kneaded dough.
type: snack
meals: [breakfast]
servings: 6
minutes: 115
frequency: sometimes
keeps: 1
goes_with: [tg-tapioca-zogbon]
art: {vessel: enamel, plating: pile, toppings: [square caramel], finish: sugar}
ingredients:
  - 350 g wheat_flour
  - 70 g sugar
  - 1.5 tsp dried_yeast
  - 1 pinch nutmeg
  - 210 ml water | tiède | lukewarm
  - 0.5 tsp salt
  - 700 ml vegetable_oil for_frying
steps:
  - fr: Faites une pâte souple avec la farine, le sucre, la levure, la muscade, le sel et l’eau, et pétrissez-la 6 min.
    en: Make a soft dough of the flour, sugar, yeast, nutmeg, salt and water, and knead for 6 min.
  - fr: Après 1 h 15 de levée, roulez-la en boudins et coupez des tronçons de deux doigts. Laissez-les regonfler 15 min.
    en: After 1 h 15 of rising, roll into ropes and cut lengths two fingers wide. Let them swell again for 15 min.
  - fr: Faites-les frire 5 min par fournée dans l’huile à 170 °C, en les retournant dès qu’ils flottent. Égouttez bien.
    en: Fry in the oil at 170 °C for 5 min per batch, turning as soon as they float. Drain well.
