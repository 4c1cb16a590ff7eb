title: {fr: Tbikha, en: Tbikha}
aliases: [tbikha bel foul, طبيخة]
summary:
  fr: Jardinière sans viande de fèves fraîches, de petits pois et de blettes, cuisinée au retour du marché en avril.
  en: A meatless pot of fresh broad beans, peas and chard, cooked after the market in April.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
goes_with: [ma-lben]
starch: {side: ma-pain-rond, dish: {fr: Tbikha, en: Tbikha}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: clay, plating: pool, sauce: leafy green orange, toppings: [beans light_green, peas, potato]}
ingredients:
  - 400 g fresh_broad_beans | écossées | podded
  - 250 g peas
  - 300 g chard | émincées | shredded
  - 2 potato | en dés | diced
  - 1 onion | émincé | sliced
  - 4 clove garlic
  - 1 bunch fresh_coriander
  - 2 tsp paprika
  - 4 tbsp olive_oil
  - 350 ml water
  - 200 g round_bread for_starch
  - salt
steps:
  - fr: Faites revenir l’oignon 5 min dans l’huile, ajoutez les blettes et laissez-les s’affaisser.
    en: Fry the onion in the oil for 5 min, add the chard and let it collapse.
  - fr: Mettez fèves, petits pois, pommes de terre, paprika, sel et eau. Cuisez 25 min à l’étouffée.
    en: Put in the broad beans, peas, potatoes, paprika, salt and water. Cook tightly covered for 25 min.
  - fr: Pilez l’ail avec la coriandre, mêlez aux légumes et laissez réduire 7 min, jusqu’à obtenir un jus court.
    en: Pound the garlic with the coriander, stir into the vegetables and reduce for 7 min, until little juice is left.
  - fr: Dégustez chaud ou tiède, sur des bouchées de pain.
    en: Enjoy hot or warm, on mouthfuls of the bread.
    for_starch: true
