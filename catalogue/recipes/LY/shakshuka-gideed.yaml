title: {fr: Chakchouka au gueddid, en: Shakshuka with dried meat}
aliases: [shakshouka bil gideed, شكشوكة بالقديد]
summary:
  fr: Œufs pochés dans la tomate avec de la viande séchée, le petit-déjeuner libyen du vendredi.
  en: Eggs poached in tomato with dried meat, the Libyan Friday breakfast.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 30
frequency: everyday
occasions: [friday]
keeps: 0
starch: {side: ma-pain-rond, dish: {fr: Chakchouka au gueddid, en: Shakshuka with dried meat}, alternatives: [dz-baguette]}
art: {vessel: skillet, plating: pool, sauce: chunky red, toppings: [poached_egg, meat dark_brown, chilli green]}
ingredients:
  - 100 g dried_beef | ou gueddid de mouton, en petits morceaux | or mutton gideed, in small pieces
  - 5 tomato | en dés | diced
  - 2 green_chilli optional | émincés | sliced
  - 1 onion | haché | chopped
  - 4 egg
  - 0.5 tsp turmeric
  - 2 tbsp olive_oil
  - 320 g round_bread for_starch
steps:
  - fr: Rincez le bœuf séché à l’eau bouillante, puis faites-le revenir 4 min dans l’huile avec l’oignon.
    en: Rinse the dried beef with boiling water, then fry it in the oil with the onion for 4 min.
  - fr: "Ajoutez tomates, piments et curcuma et laissez cuire à couvert 14 min à feu doux : la viande s’assouplit et assaisonne la sauce."
    en: Add the tomatoes, chillies and turmeric and cook, covered, for 14 min over low heat; the meat softens and flavours the sauce.
  - fr: Déposez les œufs à la surface et recouvrez 4 min. Servez quand un voile blanc couvre les jaunes.
    en: Drop the eggs on the surface and cover again for 4 min. Serve once a white film covers the yolks.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
