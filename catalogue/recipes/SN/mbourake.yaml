title: {fr: Mbouraké, en: Mbourake}
aliases: [mburaake]
summary:
  fr: Sable sucré de pain sec, de mil et de pâte d’arachide, provision de voyage et goûter d’enfance.
  en: Sweet crumbs of dry bread, millet and peanut paste, a travel ration and childhood treat.
type: snack
servings: 6
minutes: 25
frequency: sometimes
keeps: 3
art: {vessel: bowl, plating: pool, base: couscous caramel, toppings: [peanut], finish: sugar}
ingredients:
  - 150 g baguette | bien sèche | very dry
  - 150 g millet_couscous | précuit | precooked
  - 80 ml water
  - 130 g peanut_paste
  - 80 g sugar
  - 1 pinch nutmeg
steps:
  - fr: Versez l’eau bouillante sur le couscous de mil, laissez reposer 10 min à couvert, puis séchez-le 4 min à la poêle sur feu doux.
    en: Sprinkle the millet couscous with the boiling water, leave, covered, for 10 min, then dry it in a pan on low heat for 4 min.
  - fr: Réduisez la baguette en miettes fines au mortier.
    en: Pound the baguette to fine crumbs in a mortar.
  - fr: Ajoutez le mil, le sucre, la muscade et la pâte d’arachide et pilez jusqu’à obtenir un sable qui s’agglomère dans la main. Mangez-le à la cuillère.
    en: Add the millet, sugar, nutmeg and peanut paste and pound to sandy crumbs that clump in the hand. Eat with a spoon.
