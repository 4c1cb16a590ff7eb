title: {fr: Sauce bokko, en: Bokko sauce}
aliases: [boko, mbokko, sauce de feuilles de baobab]
summary:
  fr: Sauce peule à la poudre de feuilles de baobab et à la viande séchée, ressource de la saison sèche.
  en: A Fulani sauce of baobab leaf powder and dried meat, the standby of the dry season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 3
freezes: true
starch: {side: td-boule-de-sorgho, dish: {fr: Sauce bokko, en: Bokko sauce}, alternatives: [td-boule-de-mil, cm-couscous-de-mais-nature, cm-couscous-de-riz]}
art: {vessel: clay, plating: beside, base: ball tan, sauce: smooth dark_green, toppings: [meat dark_brown]}
ingredients:
  - 35 g baobab_leaf_powder
  - 150 g dried_beef
  - 1 onion
  - 2 clove garlic
  - 2 dried_chilli optional
  - 2 tbsp ghee
  - 900 ml water
  - 340 g sorghum_flour for_starch
  - salt
steps:
  - fr: Rincez le bœuf séché et concassez-le au mortier avec l’ail et les piments.
    en: Rinse the dried beef and bruise it in a mortar with the garlic and chillies.
  - fr: Faites roussir l’oignon émincé 5 min dans le beurre clarifié, ajoutez la viande et l’eau, et laissez frémir 30 min.
    en: Brown the sliced onion in the ghee for 5 min, add the meat and water, and simmer for 30 min.
  - fr: Pendant ce temps, versez la farine de sorgho par poignées dans une fois et demie son volume d’eau bouillante et remuez 15 min à feu doux pour obtenir une boule ferme, à servir entourée de sauce.
    en: Meanwhile, add the sorghum flour by handfuls to one and a half times its volume of boiling water and stir for 15 min over low heat, until it forms a firm ball, to serve with the sauce around it.
    for_starch: true
  - fr: Saupoudrez la poudre de feuilles de baobab sur le bouillon en fouettant pour éviter les grumeaux. Cuisez 5 min, goûtez et ajustez le sel.
    en: Sprinkle the baobab leaf powder over the broth, whisking to prevent lumps. Cook for 5 min, then taste and adjust the salt.
