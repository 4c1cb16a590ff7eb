title: {fr: Soupe de légumes somalienne, en: Somali vegetable soup}
aliases: [barooddo qudaar, maraq khudaar]
summary:
  fr: Bouillon de légumes à moitié écrasés, à l’ail et à la coriandre, pour un souper léger ou la rupture du jeûne.
  en: A broth of half-crushed vegetables with garlic and coriander, for a light supper or for breaking the fast.
type: soup
meals: [dinner]
servings: 4
minutes: 45
frequency: everyday
occasions: [iftar]
keeps: 3
goes_with: [so-basbaas]
starch: {side: et-dabo, dish: {fr: Soupe de légumes somalienne, en: Somali vegetable soup}, alternatives: [so-kimis]}
art: {vessel: bowl, plating: pool, sauce: clear orange, toppings: [carrot, potato, cabbage]}
ingredients:
  - 3 potato | en dés | diced
  - 2 carrot | en dés | diced
  - 250 g cabbage | émincé | shredded
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 3 clove garlic
  - 0.5 bunch fresh_coriander
  - 2 tsp xawaash
  - 2 tbsp vegetable_oil
  - 1.3 l water
  - 1 lime
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Faites suer l’oignon et les tomates 5 min dans l’huile avec le xawaash.
    en: Sweat the onion and tomatoes in the oil with the xawaash for 5 min.
  - fr: Ajoutez les pommes de terre, les carottes, le chou, l’eau et du sel, et laissez bouillir doucement 25 min.
    en: Add the potatoes, carrots, cabbage, water and salt, and keep at a quiet boil for 25 min.
  - fr: Donnez quelques coups de presse-purée dans la marmite, puis ajoutez l’ail et la coriandre pilés et chauffez 2 min.
    en: Push a masher through the pot a few times, then add the pounded garlic and coriander and heat for 2 min.
  - fr: Servez avec le citron vert en quartiers.
    en: Serve with the lime in wedges.
  - fr: Présentez les petits pains à côté, à tremper.
    en: Serve the bread rolls alongside, for dunking.
    for_starch: true
