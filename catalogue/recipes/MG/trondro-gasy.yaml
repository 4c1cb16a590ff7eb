title: {fr: Tilapia à la malgache, en: Malagasy tilapia}
aliases: [trondro gasy, tilapia saosy]
summary:
  fr: Poisson d’eau douce braisé à la tomate, au gingembre et au cresson, servi avec le riz sur les Hautes Terres.
  en: Freshwater fish braised with tomato, ginger and watercress, served with rice in the highlands.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
goes_with: [mg-lasary-voatabia, mg-ranovola]
starch: {side: mg-vary-fotsy, dish: {fr: Tilapia à la malgache, en: Malagasy tilapia}, alternatives: [mg-vary-mena]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [fish, leaves]}
ingredients:
  - 900 g tilapia | petits, vidés et écaillés | small, gutted and scaled
  - 4 tomato | concassées | chopped
  - 1 onion | émincé | sliced
  - 20 g ginger | râpé | grated
  - 150 g watercress
  - 2 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Salez les tilapias et saisissez-les 3 min par face dans l’huile très chaude.
    en: Salt the tilapia and sear them in the very hot oil for 3 min a side.
  - fr: Glissez autour l’oignon, le gingembre, les tomates et le cresson, avec un fond d’eau.
    en: Tuck the onion, ginger, tomatoes and watercress around them with a splash of water.
  - fr: Couvrez et braisez 15 min, en arrosant, jusqu’à ce que la nageoire dorsale s’arrache sans effort.
    en: Cover and braise for 15 min, basting, until the back fin pulls out with no effort.
  - fr: Pendant ce temps, cuisez le riz 15 min dans une fois et demie son volume d’eau ; il recevra la sauce.
    en: Meanwhile, cook the rice for 15 min in one and a half times its volume of water; it will take the sauce.
    for_starch: true
