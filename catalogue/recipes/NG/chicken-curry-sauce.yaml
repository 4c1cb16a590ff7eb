title: {fr: Sauce curry au poulet, en: Chicken curry sauce}
aliases: [Nigerian chicken sauce, shredded chicken sauce]
summary:
  fr: Sauce jaune et douce aux légumes croquants, qui change de la tomate sur le riz des familles de Lagos.
  en: A mild yellow sauce with crisp vegetables, a break from tomato stew on Lagos family rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 3
starch: {side: ng-white-rice, dish: {fr: Sauce curry au poulet, en: Chicken curry sauce}, alternatives: [ng-boiled-yam]}
art: {vessel: plate, plating: beside, base: rice, sauce: chunky yellow, toppings: [meat cream, carrot, pepper green]}
ingredients:
  - 400 g chicken_breast | en lanières | in strips
  - 280 g rice for_starch
  - 2 carrot | en fines rondelles | thinly sliced
  - 1 green_pepper | en lanières | in strips
  - 1 onion | émincé | sliced
  - 2 clove garlic
  - 1 tbsp curry_powder
  - 1 stock_cube
  - 2 tbsp cornflour
  - 2 tbsp vegetable_oil
  - 450 ml water | pour la sauce | for the sauce
  - salt
steps:
  - fr: Saisissez le poulet 5 min dans l’huile avec l’oignon, l’ail écrasé et le curry.
    en: Sear the chicken in the oil for 5 min with the onion, crushed garlic and curry powder.
  - fr: Ajoutez l’eau mesurée, le cube et les carottes. Laissez bouillonner 7 min ; le poulet ne doit plus être rosé à cœur.
    en: Add the measured water, stock cube and carrots. Let it bubble for 7 min; the chicken must show no pink inside.
  - fr: Pendant ce temps, plongez le riz dans de l’eau bouillante salée et égouttez-le au bout de 14 min.
    en: Meanwhile, start the rice in boiling salted water and drain it after 14 min.
    for_starch: true
  - fr: Versez la fécule délayée à froid, ajoutez le poivron et remuez 2 min, jusqu’à obtenir une sauce brillante. Goûtez et salez au besoin.
    en: Pour in the cornflour slaked in cold water, add the green pepper and stir for 2 min, to a glossy sauce. Taste and add salt if needed.
