title: {fr: Fricassés, en: Tunisian fricassés}
aliases: [fricassé tunisien, فريكاسي]
summary:
  fr: Petits pains frits garnis de thon, de pomme de terre et de harissa, achetés en milieu de matinée.
  en: Small fried rolls filled with tuna, potato and harissa, bought mid-morning.
type: snack
meals: [breakfast]
servings: 6
minutes: 135
frequency: sometimes
keeps: 0
goes_with: [tn-citronnade]
art: {vessel: enamel, plating: pile, toppings: [sandwich caramel, olive black, egg]}
ingredients:
  - 350 g wheat_flour
  - 2 tsp dried_yeast
  - 3 egg
  - 170 ml water | tiède | warm
  - 2 potato | en dés | diced
  - 1 tin tinned_tuna
  - 1.5 tbsp harissa optional
  - 50 g black_olives optional
  - 750 ml vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Pétrissez 10 min la farine, la levure, le sel, l’eau et un tiers des œufs. Laissez doubler 1 h.
    en: Knead the flour, yeast, salt, water and a third of the eggs for 10 min. Leave to double for 1 h.
  - fr: Façonnez des navettes longues comme la paume et laissez-les regonfler 30 min.
    en: Shape palm-length ovals and let them puff up again for 30 min.
  - fr: Pendant ce temps, faites bouillir les pommes de terre et les autres œufs 11 min, puis hachez-les.
    en: Meanwhile, boil the potatoes and the other eggs for 11 min, then chop them.
  - fr: Faites frire les pains 2 min par face et par fournée dans l’huile à 170 °C, jusqu’à ce qu’ils soient bruns et légers. Égouttez bien.
    en: Fry the rolls in the oil at 170 °C for 2 min a side per batch, until brown and light. Drain well.
  - fr: Fendez-les, tartinez de harissa détendue d’eau et garnissez de pomme de terre, d’œuf, de thon et d’olives.
    en: Split, spread with the harissa thinned with water and fill with potato, egg, tuna and olives.
