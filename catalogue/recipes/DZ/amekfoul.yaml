title: {fr: Amekfoul, en: Amekfoul}
aliases: [ameqful, couscous aux légumes vapeur, أمقفول]
summary:
  fr: Couscous kabyle sans sauce, mêlé de légumes vapeur et d’huile d’olive, qui salue l’arrivée du printemps.
  en: A sauceless Kabyle couscous tossed with steamed vegetables and olive oil to greet the spring.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 2
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: couscous, toppings: [egg, peas, carrot, beans green]}
ingredients:
  - 280 g couscous
  - 150 g peas
  - 150 g fresh_broad_beans | écossées | podded
  - 2 carrot
  - 1 potato
  - 1 courgette
  - 2 egg
  - 3 tbsp olive_oil
  - salt
steps:
  - fr: Coupez carottes, pomme de terre et courgette en dés de 1 cm. Salez-les et cuisez-les 20 min à la vapeur avec les petits pois et les fèves.
    en: Cut the carrots, potato and courgette into 1 cm dice. Season and steam for 20 min with the peas and broad beans.
  - fr: Pendant ce temps, faites absorber au couscous les deux tiers de son volume d’eau salée et cuisez les œufs 10 min à l’eau bouillante.
    en: Meanwhile, let the couscous soak up two thirds of its volume of salted water and cook the eggs in boiling water for 10 min.
  - fr: Émiettez le couscous sur les légumes et laissez la vapeur le traverser 15 min.
    en: Crumble the couscous over the vegetables and let the steam pass through it for 15 min.
  - fr: Renversez dans un grand plat, mélangez délicatement avec l’huile d’olive et décorez des œufs écalés.
    en: Tip into a large dish, fold gently with the olive oil and decorate with the shelled eggs.
