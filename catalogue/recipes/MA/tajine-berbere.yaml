title: {fr: Tajine berbère, en: Berber tagine}
aliases: [tajine amazigh, tajine de viande aux légumes, tajine bel khodra, طاجين, طاجين اللحم بالخضرة]
summary:
  fr: La viande sous une pyramide de légumes, comme dans les villages de l’Atlas et les haltes routières à midi.
  en: Meat under a pyramid of vegetables, as cooked for lunch in Atlas villages and roadside stops.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 140
frequency: everyday
keeps: 3
goes_with: [ma-salade-marocaine, ma-the-menthe]
starch: {side: ma-pain-rond, dish: {fr: Tajine berbère, en: Berber tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: clear gold, toppings: [potato, carrot, courgette, tomato]}
ingredients:
  - 450 g beef | en morceaux | in pieces
  - 2 onion | en rondelles | in rings
  - 3 carrot | en bâtons | in batons
  - 3 potato | en quartiers | in wedges
  - 1 courgette | en bâtons | in batons
  - 1 tomato | en rondelles | sliced
  - 100 g peas
  - 1 tsp ground_ginger
  - 1 tsp turmeric
  - 1 tsp paprika
  - 4 tbsp olive_oil
  - 300 ml water
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Mélangez le gingembre, le curcuma, le paprika et du sel. Roulez le bœuf dans la moitié, les carottes, les pommes de terre et la courgette dans l’autre.
    en: Mix the ginger, turmeric, paprika and salt. Roll the beef in half of it, and the carrots, potatoes and courgette in the rest.
  - fr: Chauffez doucement l’huile dans le tajine et laissez-y la viande 15 min sur les oignons. Versez la moitié de l’eau, couvrez et cuisez 35 min.
    en: Warm the oil gently in the tagine and cook the meat on the onions for 15 min. Add half the water, cover and cook for 35 min.
  - fr: Dressez les légumes debout contre la viande, carottes dessous. Terminez par les petits pois et la tomate, et ajoutez le reste d’eau.
    en: Stand the vegetables up against the meat, carrots underneath. Finish with the peas and tomato, and add the remaining water.
  - fr: Couvrez et laissez 1 h 10 à tout petit feu sans remuer, en ajoutant un peu d’eau chaude si le fond sèche, jusqu’à ce que la viande soit tendre.
    en: Cover and leave over the lowest heat for 1 h 10 without stirring, adding a little hot water if the base dries out, until the meat is tender.
  - fr: Mangez avec le pain.
    en: Eat with the bread.
    for_starch: true
