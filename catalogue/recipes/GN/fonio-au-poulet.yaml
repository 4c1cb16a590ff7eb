title: {fr: Fonio au poulet, en: Fouta fonio with chicken}
aliases: [fonyè, foundenyi]
summary:
  fr: Fonio trois fois passé à la vapeur et poulet en sauce, le plat que l’on réserve à l’hôte de marque.
  en: Fonio steamed three times, with chicken in gravy, the dish kept for an honoured guest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
festive: true
frequency: sometimes
occasions: [ceremony, eid_fitr]
keeps: 3
freezes: true
goes_with: [gn-djindjan, gn-puree-de-piment]
starch: {side: gn-fonio-nature, dish: {fr: Poulet en sauce du Fouta, en: Fouta chicken in gravy}, alternatives: [gn-riz-etuve]}
art: {vessel: calabash, plating: beside, base: couscous cream, sauce: onion rust, toppings: [drumstick, aubergine light_green]}
ingredients:
  - 900 g chicken | fermier, découpé | free-range, jointed
  - 2 tbsp vegetable_oil
  - 3 onion | hachés | chopped
  - 3 tomato | pilées | pounded
  - 2 clove garlic | pilé | pounded
  - 2 bay_leaf
  - 4 african_aubergine
  - 320 g fonio for_starch
  - 1 tbsp ghee for_starch
  - salt
steps:
  - fr: Rissolez le poulet salé 12 min dans l’huile. Ajoutez les oignons, les tomates et l’ail et laissez-les se défaire 8 min.
    en: Brown the salted chicken in the oil for 12 min. Add the onions, tomatoes and garlic and let them collapse for 8 min.
  - fr: Mouillez à hauteur, ajoutez le laurier et les aubergines et mijotez 40 min, jusqu’à ce que le jus de la viande soit clair.
    en: Add water to cover, the bay leaves and aubergines and simmer for 40 min, until the juices run clear.
  - fr: Pendant ce temps, cuisez le fonio lavé 30 min à la vapeur dans un linge fin, jusqu’à ce qu’il soit tendre. Sortez-le deux fois pour l’égrener et l’arroser, chaque fois, de la moitié de son volume d’eau salée.
    en: Meanwhile, steam the washed fonio in a thin cloth for 30 min, until tender. Take it out twice to fluff it, each time sprinkling it with half its volume of salted water.
    for_starch: true
  - fr: Parfumez le fonio de ghee et servez-le en calebasse, sous la sauce.
    en: Stir the ghee into the fonio and serve it in a calabash, under the sauce.
    for_starch: true
