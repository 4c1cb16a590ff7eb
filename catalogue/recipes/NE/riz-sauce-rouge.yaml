title: {fr: Riz sauce rouge, en: Rice with red sauce}
aliases: [shinkafa da miya]
summary:
  fr: Tomates, poivron et oignons réduits dans l’huile autour de quelques morceaux de bœuf, le déjeuner courant des villes.
  en: Tomatoes, sweet pepper and onions cooked down in oil around a few pieces of beef, the usual lunch in town.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
freezes: true
goes_with: [ne-kopto]
starch: {side: ci-riz-blanc, dish: {fr: Sauce rouge au bœuf, en: Red beef sauce}, alternatives: [ne-touwo-de-mais, ma-couscous-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [meat, cabbage]}
ingredients:
  - 350 g beef | en cubes | cubed
  - 3 onion
  - 5 tomato
  - 1 red_pepper
  - 2 clove garlic
  - 1 red_chilli optional
  - 4 tbsp peanut_oil
  - 2 tbsp tomato_paste
  - 200 g cabbage | en lanières | shredded
  - 360 g rice for_starch
  - salt
steps:
  - fr: Couvrez le bœuf d’eau salée et faites-le frémir 40 min. Égouttez-le en gardant le bouillon.
    en: Cover the beef with salted water and simmer it for 40 min. Drain it, saving the broth.
  - fr: Pendant ce temps, broyez ensemble les oignons, les tomates, le poivron, l’ail et le piment.
    en: Meanwhile, grind together the onions, tomatoes, red pepper, garlic and chilli.
  - fr: Rissolez la viande 5 min dans l’huile. Versez la purée et le concentré de tomate et faites réduire 12 min à feu moyen.
    en: Brown the meat in the oil for 5 min. Pour in the ground mixture and tomato purée and reduce over medium heat for 12 min.
  - fr: Allongez de bouillon à hauteur, ajoutez le chou et laissez-le s’attendrir 15 min. Rectifiez le sel.
    en: Add broth to cover, then the cabbage, and let it soften for 15 min. Check the salt.
  - fr: Pendant ce temps, faites bouillir le riz 12 min à grande eau salée, égouttez-le et gardez-le couvert jusqu’au repas.
    en: Meanwhile, boil the rice in plenty of salted water for 12 min, drain it and keep it covered until the meal.
    for_starch: true
