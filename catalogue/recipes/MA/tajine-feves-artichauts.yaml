title: {fr: Fèves et artichauts au citron confit, en: Broad beans and artichokes}
aliases: [foul bel qoq, طاجين الفول والقوق]
summary:
  fr: Tajine de printemps sans viande, à l’huile d’olive et à la coriandre, servi tiède au déjeuner.
  en: A meatless spring tagine with olive oil and coriander, served warm at lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-zitoun-mchermel]
starch: {side: ma-pain-rond, dish: {fr: Fèves et artichauts au citron confit, en: Broad beans and artichokes}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: beans khaki, toppings: [potato khaki, beans green, lime yellow, olive purple]}
ingredients:
  - 600 g fresh_broad_beans
  - 4 artichoke
  - 4 clove garlic | haché | chopped
  - 1 bunch fresh_coriander | hachée | chopped
  - 1 preserved_lemon
  - 0.5 lemon
  - 2 tsp paprika
  - 1 tsp cumin
  - 4 tbsp olive_oil
  - 350 ml water
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Tournez les artichauts pour ne garder que les fonds, coupez-les en quatre et frottez-les du citron frais.
    en: Pare the artichokes down to their bottoms, quarter them and rub with the fresh lemon.
  - fr: Portez à ébullition l’eau, l’huile, l’ail, le paprika, le cumin et la moitié de la coriandre, avec très peu de sel.
    en: Bring the water, oil, garlic, paprika, cumin and half the coriander to the boil with very little salt.
  - fr: Ajoutez fèves et artichauts et cuisez 25 min à couvert, en secouant la cocotte plutôt qu’en remuant.
    en: Add the broad beans and artichokes and cook, covered, for 25 min, shaking the pot rather than stirring.
  - fr: Mettez l’écorce du citron confit et le reste de coriandre, puis faites réduire 5 min, jusqu’à ce qu’il ne reste que l’huile.
    en: Put in the preserved lemon rind and remaining coriander, then boil down for 5 min, until only the oil is left.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
