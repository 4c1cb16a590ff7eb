title: {fr: Cotoletta d’Asmara, en: Asmara cotoletta}
aliases: [cotoletta, kotoleti]
summary:
  fr: Fine escalope de bœuf panée, restée à la carte des restaurants depuis l’époque italienne.
  en: A thin breaded beef cutlet that has stayed on restaurant menus since Italian times.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
starch: {side: et-dabo, dish: {fr: Cotoletta d’Asmara, en: Asmara cotoletta}, alternatives: [ma-frites, so-baasto-cad]}
art: {vessel: plate, plating: beside, base: salad, toppings: [patty gold, lime yellow, bun]}
ingredients:
  - 480 g beef_steak
  - 2 clove garlic | pilé | crushed
  - 2 egg
  - 110 g breadcrumbs
  - 5 tbsp vegetable_oil
  - 0.5 lettuce
  - 1 green_chilli optional
  - 1 lemon
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Aplatissez les steaks de bœuf au rouleau, aussi minces que possible, et frottez-les d’ail et de sel.
    en: Beat the beef steaks as thin as you can with a rolling pin and rub them with the garlic and salt.
  - fr: Trempez-les dans les œufs battus, puis pressez-les dans la chapelure.
    en: Dip them in the beaten eggs, then press them into the breadcrumbs.
  - fr: Poêlez-les dans l’huile chaude 3 min par face, jusqu’à ce que la panure soit dorée et ondulée.
    en: Pan-fry in the hot oil for 3 min a side, until the coating is golden and rippled.
  - fr: Servez avec la laitue et le piment vert émincés, arrosés du jus du citron.
    en: Serve with the shredded lettuce and green chilli, dressed with the lemon juice.
  - fr: Présentez les petits pains à côté.
    en: Serve the bread rolls alongside.
    for_starch: true
