title: {fr: Riz sauce tomate aux boulettes, en: Rice with meatballs in tomato sauce}
summary:
  fr: Boulettes de bœuf pilé au céleri, pochées dans une sauce rouge, un déjeuner de famille à Bamako.
  en: Balls of beef pounded with celery and poached in a red sauce, a family lunch in Bamako.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Boulettes en sauce tomate, en: Meatballs in tomato sauce}, alternatives: [gn-fonio-nature, ma-couscous-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [meatball, pepper green]}
ingredients:
  - 400 g minced_beef
  - 2 sprig celery
  - 3 clove garlic
  - 0.5 tsp black_pepper
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 6 tomato | mixées | puréed
  - 1 tbsp tomato_paste
  - 1 green_pepper | en quartiers | quartered
  - 400 g rice for_starch
  - 0.75 tsp salt | pour les boulettes | for the meatballs
  - 0.5 tsp salt | pour la sauce | for the sauce
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Pilez le céleri, l’ail, le poivre et du sel, puis le bœuf haché avec eux jusqu’à ce qu’il colle. Façonnez de petites boulettes.
    en: Pound the celery, garlic, black pepper and salt, then the minced beef with them until sticky. Shape into small balls.
  - fr: Cuisez les oignons, les tomates et le concentré 15 min dans l’huile, jusqu’à obtenir un rouge foncé. Allongez la sauce de son volume d’eau et salez.
    en: Cook the onions, tomatoes and tomato purée in the oil for 15 min, to a deep red. Thin the sauce with its own volume of water and season.
  - fr: Déposez les boulettes et le poivron dans la sauce frémissante et laissez mijoter 25 min, sans remuer au début, jusqu’à ce qu’elles soient cuites à cœur.
    en: Lower the meatballs and green pepper into the simmering sauce and simmer for 25 min, without stirring at first, until they are cooked through.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans deux fois son volume d’eau salée, puis répartissez les boulettes et leur sauce dessus.
    en: Meanwhile, cook the rice for 18 min under a lid on low heat in twice its volume of salted water, then spoon the meatballs and sauce over it.
    for_starch: true
