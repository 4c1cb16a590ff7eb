title: {fr: Amateke, en: Amateke}
aliases: [colocases à la tomate]
summary:
  fr: Colocases bouillies puis roulées dans l’oignon et la tomate, un plat de campagne servi avec de l’avocat.
  en: Taro boiled and then rolled in onion and tomato, a country dish served with avocado.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: crown, base: tubers grey, toppings: [avocado, tomato, onion]}
ingredients:
  - 1.2 kg taro
  - 2 onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 2 tbsp palm_oil
  - 1 avocado optional
  - salt
steps:
  - fr: Brossez les taros et faites-les bouillir entiers 35 min, jusqu’à ce qu’ils soient tendres au centre. La peau s’enlève alors toute seule.
    en: Scrub the taro and boil whole for 35 min, until tender in the centre. The skin then slips off by itself.
  - fr: Pendant ce temps, faites compoter les oignons et les tomates 12 min dans l’huile de palme avec du sel.
    en: Meanwhile, stew the onions and tomatoes in the palm oil for 12 min with salt.
  - fr: Ajoutez les taros pelés et coupés en deux, et secouez la casserole 6 min sur le feu.
    en: Add the peeled, halved taro and shake the pan over the heat for 6 min.
  - fr: Servez avec l’avocat en lamelles.
    en: Serve with the avocado in slivers.
