title: {fr: Thiou yapp, en: Thiou yapp}
aliases: [cuu yàpp, thiou à la viande]
summary:
  fr: Bœuf braisé dans une sauce courte d’oignons et de tomate, relevée d’aromates pilés, un déjeuner de semaine sur du riz blanc.
  en: Beef braised in a thick onion and tomato sauce, lifted with pounded aromatics, a weekday lunch over white rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
keeps: 3
goes_with: [sn-sauce-kaani, sn-bissap]
same_as: gm-chew-yappa
starch: {side: sn-riz-blanc, dish: {fr: Thiou yapp, en: Thiou yapp}, alternatives: [sn-pain, sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion red orange, toppings: [meat, potato, carrot]}
ingredients:
  - 550 g beef | en gros cubes | in large cubes
  - 4 tbsp vegetable_oil
  - 4 onion | en dés | diced
  - 70 g tomato_paste
  - 2 bay_leaf
  - 3 clove garlic
  - 0.5 green_pepper
  - 1 tsp black_pepper
  - 2 carrot | en tronçons | in chunks
  - 2 potato | en quartiers | quartered
  - 1 scotch_bonnet optional
  - 1 tbsp vinegar
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Salez le bœuf et faites-le rissoler 10 min dans l’huile à feu vif. Baissez le feu, ajoutez un quart des oignons et le concentré de tomate, et remuez 5 min, jusqu’à ce qu’il fonce.
    en: Salt the beef and brown it in the oil over high heat for 10 min. Lower the heat, add a quarter of the onions and the tomato purée, and stir for 5 min, until it darkens.
  - fr: Mouillez d’eau à hauteur, ajoutez le laurier et laissez la viande s’attendrir 50 min à couvert, à feu doux.
    en: Add water just to cover and the bay leaves, and let the meat soften under a lid on low heat for 50 min.
  - fr: Pendant ce temps, pilez l’ail, le poivron et le poivre en une pâte, le nokoss.
    en: Meanwhile, pound the garlic, green pepper and black pepper to a paste, the nokoss.
  - fr: Ajoutez le nokoss, le reste des oignons, les carottes, les pommes de terre et le piment entier. Laissez réduire 30 min à demi couvert, jusqu’à ce que les oignons aient fondu et que l’huile remonte.
    en: Add the nokoss, remaining onions, carrots, potatoes and whole Scotch bonnet. Reduce, half covered, for 30 min, until the onions have melted and the oil rises.
  - fr: Pendant ce temps, lavez le riz brisé, versez-le dans une fois et demie son volume d’eau bouillante salée et laissez-le gonfler 18 min à couvert, à feu doux.
    en: Meanwhile, wash the broken rice, tip it into one and a half times its volume of boiling salted water and let it swell, covered, on low heat for 18 min.
    for_starch: true
  - fr: Retirez le piment et avivez la sauce avec le vinaigre.
    en: Remove the chilli and sharpen the sauce with the vinegar.
