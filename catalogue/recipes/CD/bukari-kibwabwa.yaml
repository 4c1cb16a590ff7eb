title: {fr: Bukari et kibwabwa, en: Bukari and kibwabwa}
aliases: [bukari, feuilles de courge du Katanga]
summary:
  fr: Pâte de maïs bien ferme et feuilles de courge à la tomate, le repas de chaque jour à Lubumbashi.
  en: Stiff maize porridge and pumpkin leaves with tomato, the everyday meal in Lubumbashi.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: regional
keeps: 2
freezes: true
starch: {side: cd-fufu-de-mais, dish: {fr: Kibwabwa, en: Kibwabwa}, alternatives: [cd-fufu-mais-manioc, cd-fufu-de-manioc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: leafy green, toppings: [tomato, onion]}
ingredients:
  - 600 g pumpkin_leaves
  - 3 tomato | concassées | chopped
  - 1 onion | haché | chopped
  - 3 tbsp vegetable_oil
  - 360 g maize_flour for_starch
  - 1.1 l water for_starch
  - salt
steps:
  - fr: Cassez la queue des feuilles de courge et tirez pour enlever les fils piquants, puis émincez-les.
    en: Snap the stalks of the pumpkin leaves and pull away the prickly strings, then shred them.
  - fr: Faites fondre l’oignon et les tomates 6 min dans l’huile, ajoutez les feuilles, salez et laissez cuire à couvert 10 min.
    en: Soften the onion and tomatoes in the oil for 6 min, add the leaves, season and cook, covered, for 10 min.
  - fr: Pendant ce temps, chauffez l’eau, liez-la de quelques poignées de farine de maïs et laissez frémir 10 min. Ajoutez le reste et tournez 8 min, jusqu’à ce que le bukari soit très ferme.
    en: Meanwhile, heat the water, thicken it with a few handfuls of the maize flour and simmer for 10 min. Add the rest and stir for 8 min, until the bukari is very stiff.
    for_starch: true
  - fr: Dressez le bukari en grosses boules et servez les feuilles dans un plat commun.
    en: Pile the bukari in large balls and serve the greens in a shared dish.
    for_starch: true
