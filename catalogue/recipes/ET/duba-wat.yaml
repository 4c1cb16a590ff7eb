title: {fr: Duba wat, en: Duba wat}
aliases: [yeduba wot]
summary:
  fr: Potiron mijoté au berbéré, sucré et piquant, un plat de campagne après les récoltes.
  en: Pumpkin stewed in berbere, sweet and hot, a country dish after the harvest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Duba wat, en: Duba wat}, alternatives: [et-injera]}
art: {vessel: clay, plating: beside, base: flatbread, sauce: onion rust, toppings: [pumpkin]}
ingredients:
  - 900 g pumpkin
  - 3 red_onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 1.5 tbsp berbere
  - 15 g ginger | râpé | grated
  - 250 ml water
  - 2 sprig basil | à la place du besobela | in place of besobela
  - 6 injera for_starch
  - salt
steps:
  - fr: Épluchez le potiron et détaillez-le en gros cubes.
    en: Peel the pumpkin and cut it into large cubes.
  - fr: Faites tomber les oignons dans l’huile 10 min, puis cuisez-y le berbéré et le gingembre 3 min avec un peu d’eau.
    en: Cook the onions down in the oil for 10 min, then fry the berbere and ginger in them for 3 min with a little of the water.
  - fr: Ajoutez le potiron, le reste de l’eau et du sel. Laissez cuire à couvert 20 min à feu doux, en secouant la marmite plutôt qu’en remuant.
    en: Add the pumpkin, remaining water and salt. Cover over low heat for 20 min, shaking the pot rather than stirring.
  - fr: Quand un couteau entre sans effort, effeuillez le basilic dessus.
    en: When a knife slides in easily, tear the basil over it.
  - fr: Servez avec les injeras.
    en: Serve with the injera.
    for_starch: true
