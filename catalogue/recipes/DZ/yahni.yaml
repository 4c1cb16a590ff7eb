title: {fr: Yahni, en: Yahni}
aliases: [yahni djedj, يخني]
summary:
  fr: Poulet aux oignons fondus, aux pois chiches et à la cannelle, un plat doux des vieilles maisons algéroises.
  en: Chicken with melted onions, chickpeas and cinnamon, a gentle dish from old Algiers households.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: rare
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Yahni, en: Yahni}, alternatives: [dz-baguette]}
art: {vessel: clay, plating: beside, base: loaf, sauce: onion gold, toppings: [drumstick, chickpeas]}
ingredients:
  - 800 g chicken | découpé | jointed
  - 5 onion | en lamelles | in slivers
  - 1 tin tinned_chickpeas | égouttés | drained
  - 1 tbsp smen
  - 1 tsp cinnamon
  - 0.5 tsp black_pepper
  - 400 ml water
  - 0.5 lemon
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Faites à peine dorer le poulet dans le smen, 8 min, avec la cannelle, le poivre et du sel.
    en: Barely brown the chicken in the smen for 8 min with the cinnamon, pepper and salt.
  - fr: Recouvrez-le des oignons, ajoutez l’eau et laissez cuire 35 min à couvert, jusqu’à ce qu’il ne soit plus rosé.
    en: Cover it with the onions, add the water and cook, covered, for 35 min, until no pink remains.
  - fr: "Ajoutez les pois chiches et faites évaporer 15 min : les oignons doivent former une compote blonde."
    en: "Add the chickpeas and boil down for 15 min: the onions should become a pale jam."
  - fr: Acidulez d’un filet de citron avant de servir.
    en: Sharpen with a squeeze of lemon before serving.
  - fr: Accompagnez du pain.
    en: Hand round the bread.
    for_starch: true
