title: {fr: Bouillie de mahangu, en: Soft mahangu porridge}
aliases: [etete]
summary:
  fr: Bouillie légère de mil perlé, servie au lever dans les fermes du Nord.
  en: A light pearl millet porridge, served on rising at northern homesteads.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pool, base: porridge grey, toppings: [butter]}
ingredients:
  - 180 g millet_flour
  - 1.2 l water
  - 20 g butter
  - 2 tbsp sugar
  - salt
steps:
  - fr: Agitez la farine de mil dans un bocal avec le tiers de l’eau pour la délayer.
    en: Shake the millet flour in a jar with a third of the water to mix it smooth.
  - fr: Videz dans le reste de l’eau, bouillante et à peine salée, et tournez 12 min à feu doux.
    en: Empty into the rest of the water, boiling and barely salted, and stir over low heat for 12 min.
  - fr: Quand elle nappe la cuillère, ajoutez le beurre et le sucre.
    en: When it coats the spoon, add the butter and sugar.
