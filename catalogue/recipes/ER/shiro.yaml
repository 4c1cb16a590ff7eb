title: {fr: Shiro à la tomate, en: Tomato shiro}
aliases: [tsebhi shiro, shuro]
summary:
  fr: Le shiro épais d’Asmara, monté sur une base de tomate et servi dans un pot de terre en semaine.
  en: Asmara’s thick shiro, built on a tomato base and served from a clay pot on weekdays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Shiro à la tomate, en: Tomato shiro}, alternatives: [et-injera, et-dabo]}
art: {vessel: clay, plating: beside, base: flatbread, sauce: creamy orange, toppings: [chilli green]}
ingredients:
  - 1 onion
  - 3 tomato
  - 3 tbsp olive_oil
  - 1 tbsp berbere
  - 650 ml water
  - 140 g chickpea_flour
  - 4 clove garlic | pilé | crushed
  - 6 injera for_starch
  - salt
steps:
  - fr: Mixez l’oignon et les tomates, puis faites frire cette purée dans l’huile d’olive avec le berbéré pendant 8 min.
    en: Blend the onion and tomatoes, then fry this purée in the olive oil with the berbere for 8 min.
  - fr: Délayez la farine de pois chiche dans l’eau froide et versez-la dans la casserole en tournant.
    en: Mix the chickpea flour into the cold water and stir it into the pan.
  - fr: Cuisez 15 min à feu doux, à demi couvert contre les éclaboussures, jusqu’à ce que la cuillère laisse un sillon.
    en: Cook over low heat for 15 min, half covered against splashes, until the spoon leaves a furrow.
  - fr: Incorporez l’ail et le sel à la toute fin.
    en: Stir in the garlic and salt at the very end.
  - fr: Puisez dans le pot avec les injeras.
    en: Scoop from the pot with the injera.
    for_starch: true
