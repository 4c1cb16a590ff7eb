title: {fr: Taro bouilli sauce tomate, en: Boiled taro with tomato sauce}
aliases: [diabéré, jaabere]
summary:
  fr: Petits taros cuits dans leur peau et pelés à table, repas du matin ou du soir après les pluies au Fouta.
  en: Small taros boiled in their skins and peeled at the table, a morning or evening meal in the Fouta after the rains.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: tubers cream, sauce: chunky red, toppings: [], finish: herbs}
ingredients:
  - 1.2 kg taro | petits | small
  - 4 tomato | concassées | chopped
  - 5 spring_onion | ciselés | sliced
  - 3 tbsp vegetable_oil
  - 1 bird_chilli optional | pilé | pounded
  - salt
steps:
  - fr: Brossez les taros et faites-les bouillir 35 min avec leur peau. Ils doivent être mous jusqu’au centre, sinon ils grattent la gorge.
    en: Scrub the taro and boil in the skins for 35 min. They must be soft to the centre, or they scratch the throat.
  - fr: Pendant ce temps, faites frire les tomates et le piment 12 min dans l’huile ; salez et ajoutez les oignons verts à la fin.
    en: Meanwhile, fry the tomatoes and chilli in the oil for 12 min; season and add the spring onions at the end.
  - fr: Pressez chaque taro tiède pour le faire sortir de sa peau et roulez-le dans la sauce.
    en: Squeeze each warm taro out of its skin and roll it in the sauce.
