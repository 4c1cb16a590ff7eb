title: {fr: Kebda mchermla, en: Kebda mchermla}
aliases: [foie en sauce à l’algéroise, كبدة مشرملة]
summary:
  fr: Foie d’agneau en sauce courte à l’ail, au carvi et au vinaigre, premier repas de l’Aïd el-Kébir.
  en: Lamb’s liver in a thick garlic, caraway and vinegar sauce, the first meal of Eid al-Adha.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
occasions: [eid_adha]
keeps: 1
starch: {side: dz-baguette, dish: {fr: Kebda mchermla, en: Kebda mchermla}, alternatives: [ma-pain-rond, ma-frites]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: smooth rust, toppings: [meat dark_brown], finish: herbs}
ingredients:
  - 500 g lamb_liver | en tranches | sliced
  - 5 clove garlic | écrasées | crushed
  - 1 tbsp tomato_paste
  - 1 tsp caraway | moulu | ground
  - 2 tsp paprika
  - 2 tbsp vegetable_oil
  - 200 ml water
  - 1 tbsp vinegar
  - 6 sprig fresh_coriander
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Saisissez le foie 2 min par face dans l’huile, sortez-le et coupez-le en dés.
    en: Sear the liver in the oil for 2 min a side, lift it out and dice it.
  - fr: Dans la même poêle, délayez ail, concentré de tomate, carvi, paprika et sel avec l’eau. Faites bouillir 6 min.
    en: In the same pan, stir the garlic, tomato purée, caraway, paprika and salt into the water. Boil for 6 min.
  - fr: Remettez le foie 5 min à feu doux, pas davantage, pour qu’il cuise sans durcir.
    en: Return the liver over low heat for 5 min, no longer, so that it cooks without toughening.
  - fr: Ajoutez le vinaigre et la coriandre ciselée, puis coupez le feu.
    en: Add the vinegar and snipped coriander, then turn off the heat.
  - fr: Servez aussitôt avec la baguette coupée en biais.
    en: Serve at once with the baguette, cut on the slant.
    for_starch: true
