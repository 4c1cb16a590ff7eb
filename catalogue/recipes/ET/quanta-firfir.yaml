title: {fr: Quanta firfir, en: Quanta firfir}
aliases: [kwanta firfir]
summary:
  fr: Injera imbibée d’une sauce rouge au bœuf séché, pour un petit-déjeuner copieux ou un déjeuner.
  en: Injera soaked in a red sauce with dried beef, for a hearty breakfast or lunch.
type: main
meals: [breakfast, lunch]
servings: 4
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: beside, base: flatbread, sauce: chunky rust, toppings: [meat dark_brown, egg]}
ingredients:
  - 150 g dried_beef
  - 3 tbsp niter_kibbeh
  - 2 red_onion | hachés | chopped
  - 2 tbsp berbere
  - 3 clove garlic | pilé | crushed
  - 2 tomato | hachées | chopped
  - 450 ml water
  - 2 egg optional
  - 4 injera
  - salt
steps:
  - fr: Cassez le bœuf séché en éclats, faites-le rissoler 2 min dans le niter kibbeh et retirez-le.
    en: Snap the dried beef into shards, crisp it in the niter kibbeh for 2 min and lift it out.
  - fr: Dans le même gras, cuisez les oignons 8 min, puis le berbéré, l’ail et les tomates 5 min.
    en: In the same fat, cook the onions for 8 min, then the berbere, garlic and tomatoes for 5 min.
  - fr: Remettez la viande avec l’eau et laissez-la s’assouplir 15 min à petits bouillons. Goûtez et salez si besoin.
    en: Return the meat with the water and let it soften at a simmer for 15 min. Taste before adding salt.
  - fr: Pendant ce temps, cuisez les œufs 10 min à l’eau bouillante.
    en: Meanwhile, cook the eggs in boiling water for 10 min.
  - fr: Imbibez de sauce les trois quarts des injeras en lambeaux. Dressez sur le reste, avec les œufs coupés en deux.
    en: Soak three quarters of the injera, in shreds, in the sauce. Pile onto the rest, with the halved eggs.
