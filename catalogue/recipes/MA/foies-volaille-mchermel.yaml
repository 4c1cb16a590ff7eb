title: {fr: Foies de volaille mchermel, en: Chicken livers in chermoula}
aliases: [kbida mchermla, kebda d djaj, كبدة الدجاج مشرملة]
summary:
  fr: Foies de poulet en sauce courte à l’ail et au citron confit, un dîner bon marché prêt en un instant.
  en: Chicken livers in a thick garlic and preserved lemon sauce, a cheap supper ready in no time.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 2
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Foies de volaille mchermel, en: Chicken livers in chermoula}, alternatives: [dz-baguette, ci-riz-blanc]}
art: {vessel: skillet, plating: pool, sauce: chunky rust, toppings: [meat dark_brown, lime yellow], finish: herbs}
ingredients:
  - 550 g chicken_liver
  - 2 tomato | râpées | grated
  - 4 clove garlic | écrasé | crushed
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 0.5 preserved_lemon | haché | chopped
  - 2 tsp paprika
  - 1.5 tsp cumin
  - 2 tbsp olive_oil
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Dénervez les foies, séparez les lobes et épongez-les.
    en: Trim the livers, separate the lobes and pat them dry.
  - fr: Saisissez-les 4 min dans l’huile très chaude, sans trop les bouger.
    en: Sear them in the very hot oil for 4 min, moving them little.
  - fr: Ajoutez tomates, ail, paprika, cumin et citron confit. Laissez mijoter 10 min, jusqu’à ce que les foies soient cuits à cœur.
    en: Add the tomatoes, garlic, paprika, cumin and preserved lemon. Simmer for 10 min, until the livers are cooked through.
  - fr: Goûtez, salez au besoin et couvrez de coriandre.
    en: Taste before adding salt and cover with the coriander.
  - fr: Apportez le pain pour saucer la poêle.
    en: Bring the bread to wipe the pan clean.
    for_starch: true
