title: {fr: Omelette sardine, en: Sardine omelette}
aliases: [œufs sardine]
summary:
  fr: Sardines en boîte battues avec les œufs et dorées des deux côtés, servies jusque tard dans les cafétérias de rue.
  en: Tinned sardines beaten into eggs and browned on both sides, served until late in street cafeterias.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pool, base: omelette gold, toppings: [small_fish, onion, chilli yellow], finish: herbs}
ingredients:
  - 6 egg
  - 2 tin tinned_sardines
  - 1 onion
  - 2 sprig celery
  - 0.5 scotch_bonnet optional
  - 2 tbsp vegetable_oil
  - 1.5 baguette
  - salt
steps:
  - fr: Hachez très fin l’oignon, le céleri et le piment épépiné, car ils cuiront à peine.
    en: Chop the onion, celery and deseeded Scotch bonnet very finely, as they will barely cook.
  - fr: Écrasez-les à la fourchette avec les sardines égouttées, cassez les œufs dessus, salez peu et battez.
    en: Mash them with the drained sardines, break the eggs on top, salt lightly and beat.
  - fr: Versez dans l’huile chaude d’une grande poêle et laissez prendre 5 min à feu moyen, en soulevant les bords.
    en: Pour into the hot oil in a large frying pan and let it set for 5 min over medium heat, lifting the edges.
  - fr: Retournez à l’aide d’une assiette et dorez encore 3 min. Partagez en quartiers à glisser dans la baguette.
    en: Turn it over with a plate and brown for another 3 min. Cut into wedges to slip into the baguette.
