title: {fr: Ragoût de bœuf et dombolo, en: Beef stew with dombolo}
aliases: [idombolo, madombi, matemekwane, dumplings]
summary:
  fr: Boules de pain gonflées à la vapeur d’un ragoût, le dîner d’hiver des grands-mères zouloues et xhosas.
  en: Bread dumplings puffed in the steam of a stew, the winter supper of Zulu and Xhosa grandmothers.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 145
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-beetroot-salad]
art: {vessel: pot, plating: pool, sauce: chunky brown, toppings: [bun cream, meat, carrot]}
ingredients:
  - 1.1 kg beef_on_bone
  - 2 onion
  - 3 carrot
  - 2 tomato
  - 2 tsp curry_powder
  - 1 stock_cube
  - 2 tbsp vegetable_oil
  - 450 g wheat_flour
  - 2 tsp dried_yeast
  - 1 tbsp sugar
  - 280 ml water | tiède, pour la pâte | lukewarm, for the dough
  - 1 tsp salt
steps:
  - fr: Colorez le bœuf et les oignons 10 min dans l’huile. Ajoutez le curry, les tomates hachées, le cube et de l’eau pour couvrir, puis laissez mijoter 1 h 30.
    en: Brown the beef and onions in the oil for 10 min. Add the curry powder, chopped tomatoes, stock cube and water to cover, then simmer for 1 h 30.
  - fr: Pendant ce temps, pétrissez la farine, la levure, le sucre, du sel et l’eau tiède et laissez doubler 1 h.
    en: Meanwhile, knead the flour, yeast, sugar, salt and lukewarm water and leave to double for 1 h.
  - fr: Ajoutez les carottes en rondelles au ragoût, qui doit être encore bien mouillé, et posez dessus la pâte en petites boules espacées.
    en: Add the sliced carrots to the stew, which should still be quite wet, and sit the dough on top in small, spaced balls.
  - fr: Couvrez et laissez cuire 30 min à feu doux sans soulever le couvercle, sinon les dombolo retombent.
    en: Cover and cook for 30 min over low heat without lifting the lid, or the dombolo will sink.
