title: {fr: Loubia à la marocaine, en: Moroccan loubia}
aliases: [haricots blancs en sauce, loubya, لوبيا]
summary:
  fr: Haricots blancs crémeux à la tomate et au gingembre, le plat chaud des gargotes en hiver.
  en: Creamy white beans with tomato and ginger, the warming winter dish of cheap eateries.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
goes_with: [ma-salade-marocaine, ma-felfla-mechouia, ma-chou-fleur-frit]
same_as: dz-loubia
starch: {side: ma-pain-rond, dish: {fr: Loubia à la marocaine, en: Moroccan loubia}, alternatives: [ma-khobz, dz-baguette]}
advance:
  hours: 12
  fr: Couvrez largement les haricots blancs d’eau froide et laissez-les gonfler.
  en: Cover the white beans well with cold water and leave them to swell.
art: {vessel: clay, plating: beside, base: loaf, sauce: beans orange red, toppings: [chilli green]}
ingredients:
  - 280 g white_beans
  - 3 tomato | râpées | grated
  - 1 onion | râpé | grated
  - 4 clove garlic | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp paprika
  - 1 tsp ground_ginger
  - 1 tsp cumin
  - 3 tbsp olive_oil
  - 1 l water
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Égouttez les haricots, faites-les bouillir à gros bouillons 10 min dans une eau neuve et égouttez-les de nouveau.
    en: Drain the beans, boil them hard in fresh water for 10 min and drain again.
  - fr: Faites compoter 8 min dans l’huile l’oignon, les tomates et l’ail avec le paprika et le gingembre.
    en: Stew the onion, tomatoes and garlic in the oil for 8 min with the paprika and ginger.
  - fr: Ajoutez les haricots et l’eau, couvrez et laissez mijoter 1 h 10, jusqu’à ce qu’ils fondent sous la langue.
    en: Add the beans and the water, cover and simmer for 1 h 10, until they melt on the tongue.
  - fr: Salez, ajoutez le cumin et le persil et laissez épaissir 5 min. Servez en assiette creuse.
    en: Season, add the cumin and parsley and thicken for 5 min. Serve in soup plates.
  - fr: Coupez le pain en quartiers, qui tiendront lieu de cuillère.
    en: Cut the bread into wedges to use as spoons.
    for_starch: true
