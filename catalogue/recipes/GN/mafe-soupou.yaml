title: {fr: Mafé soupou, en: Mafe soupou}
aliases: [maafe suppu, sauce soupe]
summary:
  fr: La « sauce soupe » guinéenne, bouillon de bœuf à la tomate et aux pommes de terre, versé sur le riz à midi.
  en: Guinea’s “soup sauce”, a beef broth with tomato and potatoes, poured over rice at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 3
goes_with: [gn-puree-de-piment]
starch: {side: gn-riz-etuve, dish: {fr: Mafé soupou, en: Mafe soupou}, alternatives: [gn-fonio-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear red, toppings: [meat, potato, cabbage]}
ingredients:
  - 650 g beef_on_bone
  - 2 bay_leaf
  - 3 tbsp vegetable_oil
  - 2 potato | en moitiés | halved
  - 3 onion | pilés | pounded
  - 2 tbsp tomato_paste
  - 0.5 tsp black_pepper
  - 200 g cabbage | en quartiers | in wedges
  - 400 g parboiled_rice for_starch
  - salt
steps:
  - fr: Faites d’abord bouillir le bœuf 55 min dans de l’eau salée avec le laurier. Égouttez-le et gardez le bouillon.
    en: First boil the beef in salted water with the bay leaves for 55 min. Drain it and keep the broth.
  - fr: Faites frire la viande et les pommes de terre 7 min dans l’huile, puis les oignons, le concentré de tomate et le poivre avec elles 7 min.
    en: Fry the meat and potatoes in the oil for 7 min, then the onions, tomato purée and pepper with them for 7 min.
  - fr: Couvrez de bouillon, ajoutez le chou et laissez frémir 25 min.
    en: Cover with the broth, add the cabbage and simmer for 25 min.
  - fr: Pendant ce temps, cuisez le riz 22 min à couvert et à feu doux avec deux fois son volume d’eau salée ; mouillez-le bien de sauce dans l’assiette.
    en: Meanwhile, cook the rice in a closed pan on low heat for 22 min with twice its volume of salted water; wet it well with sauce on the plate.
    for_starch: true
