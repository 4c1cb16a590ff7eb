title: {fr: Sadza nemazai, en: Sadza nemazai}
aliases: [mazai, amaqanda]
summary:
  fr: Œufs pris en gros flocons dans une sauce tomate au poivron, le souper des soirs de coupure de courant.
  en: Eggs set in big curds in a tomato and green pepper gravy, supper on the nights when the power is off.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 0
goes_with: [zw-muriwo]
same_as: ke-ugali-mayai
starch: {side: zw-sadza, dish: {fr: Œufs à la tomate, en: Eggs in tomato}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: minced orange, toppings: [pepper, tomato]}
ingredients:
  - 2 tbsp vegetable_oil
  - 4 spring_onion | émincés | sliced
  - 0.5 green_pepper | en dés | diced
  - 4 tomato | hachées | chopped
  - 7 egg
  - 1.1 l water for_starch | pour le sadza | for the sadza
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites fondre les oignons verts, le poivron et les tomates 10 min dans l’huile, et salez cette sauce.
    en: Soften the spring onions, green pepper and tomatoes in the oil for 10 min, and salt this gravy.
  - fr: Pendant ce temps, faites bouillir 14 min l’eau et un tiers de la farine de maïs, battez-y le reste et laissez le sadza finir sous son couvercle.
    en: Meanwhile, boil the water and a third of the maize flour for 14 min, beat in the rest and let the sadza finish under its lid.
    for_starch: true
  - fr: Versez les œufs à peine battus sur la sauce, attendez 2 min, puis soulevez-les à la cuillère 2 min encore, jusqu’à ce qu’ils soient pris.
    en: Pour the barely beaten eggs over the gravy, wait 2 min, then lift them with a spoon for 2 min more, until set.
