title: {fr: Nandolo, en: Nandolo}
summary:
  fr: Pois d’Angole en sauce tomate sur du riz, le plat d’hiver du Sud, autour du mont Mulanje.
  en: Pigeon peas in tomato sauce over rice, the winter dish of the south, around Mount Mulanje.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Nandolo, en: Nandolo}, alternatives: [mw-nsima]}
advance:
  hours: 8
  fr: Faites gonfler les pois d’Angole dans un saladier d’eau.
  en: Let the pigeon peas swell in a bowl of water.
art: {vessel: calabash, plating: beside, base: rice, sauce: beans tan, toppings: [tomato]}
ingredients:
  - 220 g pigeon_peas
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 4 tomato | hachées | chopped
  - 0.5 tsp turmeric
  - 280 g rice for_starch
  - salt
steps:
  - fr: Égouttez les pois d’Angole, recouvrez-les d’eau et faites-les bouillir vivement 10 min, puis 45 min à frémissement.
    en: Drain the pigeon peas, cover again with water and boil hard for 10 min, then simmer for 45 min.
  - fr: Faites prendre couleur à l’oignon dans l’huile, ajoutez les tomates et le curcuma, et cuisez 7 min.
    en: Let the onion take colour in the oil, add the tomatoes and turmeric, and cook for 7 min.
  - fr: Ajoutez les pois, un peu de leur eau et du sel ; laissez-les s’imprégner 18 min.
    en: Add the peas, a little of their water and salt; let them take up the sauce for 18 min.
  - fr: Pendant ce temps, cuisez le riz 17 min à couvert, à feu doux, dans deux fois son volume d’eau salée, et servez-le dessous.
    en: Meanwhile, cook the rice, covered, over low heat for 17 min in twice its volume of salted water, and serve it underneath.
    for_starch: true
