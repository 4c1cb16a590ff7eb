title: {fr: Salade de niébé, en: Black-eyed bean salad}
aliases: [saladu ñebbe, salatu niébé]
summary:
  fr: Niébé froid, légumes croquants et citron vert, un repas frais pour les midis brûlants.
  en: Cold black-eyed beans, crunchy vegetables and lime, a cool meal for scorching middays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 1
art: {vessel: bowl, plating: pool, base: beans cream, toppings: [tomato, cucumber, pepper], finish: herbs}
ingredients:
  - 320 g black_eyed_peas
  - 3 lime
  - 4 tbsp vegetable_oil
  - 0.5 scotch_bonnet optional | épépiné et haché | seeded and chopped
  - 2 tomato
  - 1 cucumber
  - 1 red_pepper
  - 5 spring_onion
  - 1 bunch parsley
  - salt
steps:
  - fr: "Faites bouillir le niébé dans beaucoup d’eau, à feu vif 10 min, puis à feu doux 35 min : il doit être tendre mais entier."
    en: Boil the beans hard in plenty of water for 10 min, then gently for 35 min; they should be tender but whole.
  - fr: Égouttez-le et versez dessus, encore chaud, le jus des citrons verts, l’huile, le piment et du sel. Laissez refroidir 25 min.
    en: Drain and, while still hot, pour on the lime juice, oil, Scotch bonnet and salt. Cool for 25 min.
  - fr: Pendant ce temps, coupez les tomates, le concombre et le poivron en dés de la taille d’un haricot ; ciselez les oignons verts et le persil.
    en: Meanwhile, cut the tomatoes, cucumber and red pepper into bean-sized dice; chop the spring onions and parsley.
  - fr: Mélangez le tout délicatement et rectifiez le sel.
    en: Toss everything gently and taste for salt.
