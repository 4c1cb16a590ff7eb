title: {fr: Batata mchermla, en: Potatoes in chermoula}
aliases: [batata bel zitoun, tajine de pommes de terre aux olives, بطاطا مشرملة]
summary:
  fr: Pommes de terre et olives en sauce rouge au cumin, le dîner des soirs où le placard est vide.
  en: Potatoes and olives in a red cumin sauce, supper for nights when the cupboard is bare.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Batata mchermla, en: Potatoes in chermoula}, alternatives: [dz-baguette]}
art: {vessel: enamel, plating: pool, sauce: smooth rust, toppings: [potato, olive], finish: herbs}
ingredients:
  - 1 kg potato | en petits cubes | in small cubes
  - 80 g green_olives optional
  - 1 tomato | râpée | grated
  - 4 clove garlic | écrasé | crushed
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 tbsp paprika
  - 1.5 tsp cumin
  - 0.5 lemon
  - 3 tbsp olive_oil
  - 350 ml water | bouillante | boiling
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Faites revenir l’ail, le paprika et le cumin 1 min dans l’huile tiède, puis ajoutez la tomate.
    en: Gently fry the garlic, paprika and cumin in the warm oil for 1 min, then add the tomato.
  - fr: Enrobez-en les pommes de terre, salez, versez l’eau et laissez cuire à couvert 14 min à feu moyen.
    en: Coat the potatoes in it, season, pour in the water and cook, covered, for 14 min over medium heat.
  - fr: Quand elles sont tendres, ajoutez les olives et la coriandre et laissez la sauce épaissir 4 min.
    en: When they are tender, add the olives and coriander and let the sauce thicken for 4 min.
  - fr: Pressez le citron sur le plat.
    en: Squeeze the lemon over the dish.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
