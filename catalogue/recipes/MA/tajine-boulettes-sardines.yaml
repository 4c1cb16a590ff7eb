title: {fr: Tajine de boulettes de sardines, en: Sardine ball tagine}
aliases: [kefta de sardines, kouari sardine, طاجين كواري السردين]
summary:
  fr: Boulettes de sardines aux herbes en sauce tomate, le déjeuner populaire des ports de l’Atlantique.
  en: Herby sardine balls in tomato sauce, the everyday lunch of the Atlantic ports.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 2
freezes: true
goes_with: [ma-salade-marocaine]
same_as: dz-dolma-sardine
starch: {side: ma-pain-rond, dish: {fr: Tajine de boulettes de sardines, en: Sardine ball tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: smooth red, toppings: [meatball tan, pepper green, lime yellow], finish: herbs}
ingredients:
  - 800 g sardine
  - 5 tomato | râpées | grated
  - 1 green_pepper | en lanières | in strips
  - 1 bunch fresh_coriander | hachée | chopped
  - 4 clove garlic | écrasé | crushed
  - 1 tbsp paprika
  - 2 tsp cumin
  - 0.5 preserved_lemon
  - 3 tbsp olive_oil
  - 320 g round_bread for_starch
  - 0.75 tsp salt
steps:
  - fr: Écaillez et videz les sardines, retirez tête, arête et nageoires, puis hachez la chair au couteau.
    en: Scale and gut the sardines, remove the heads, backbones and fins, then chop the flesh finely.
  - fr: Mélangez coriandre, ail, paprika, cumin et sel. Incorporez-en les deux tiers au poisson et roulez, les mains mouillées, des boulettes grosses comme des billes.
    en: Mix the coriander, garlic, paprika, cumin and salt. Work two thirds into the fish and, with wet hands, roll balls the size of large marbles.
  - fr: Cuisez les tomates 12 min dans l’huile avec le reste du mélange.
    en: Cook the tomatoes in the oil for 12 min with the rest of the mixture.
  - fr: Rangez-y les boulettes, le poivron et le citron confit émincé. Couvrez et laissez frémir 15 min, jusqu’à ce qu’elles soient fermes.
    en: Arrange the balls, green pepper and sliced preserved lemon in the sauce. Cover and simmer for 15 min until firm.
  - fr: Pendant ce temps, coupez le pain en parts et mettez-le en corbeille.
    en: Meanwhile, cut the bread into portions and put it in a basket.
    for_starch: true
