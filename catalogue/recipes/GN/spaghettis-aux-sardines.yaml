title: {fr: Spaghettis aux sardines, en: Bar-café sardine spaghetti}
summary:
  fr: Spaghettis sautés dans l’huile d’une boîte de sardines, l’assiette minute des bars-cafés de Conakry.
  en: Spaghetti fried in the oil from a tin of sardines, the short-order plate of Conakry’s bar-cafés.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
same_as: cm-spaghettis-sautes
art: {vessel: plate, plating: crown, base: noodles orange, toppings: [small_fish, onion caramel, tomato]}
ingredients:
  - 340 g spaghetti
  - 2 tin tinned_sardines
  - 2 onion | émincés | sliced
  - 3 tomato | en dés | diced
  - 1 tsp chilli_paste optional
  - salt
steps:
  - fr: Plongez les spaghettis 9 min dans l’eau bouillante salée.
    en: Drop the spaghetti into boiling salted water for 9 min.
  - fr: Pendant ce temps, videz l’huile des sardines dans une poêle et faites-y sauter les oignons, les tomates et la purée de piment 7 min.
    en: Meanwhile, drain the sardines’ oil into a pan and fry the onions, tomatoes and chilli paste in it for 7 min.
  - fr: Ajoutez les pâtes égouttées, faites-les grésiller 2 min à feu vif et posez les sardines dessus.
    en: Add the drained pasta, let it sizzle over high heat for 2 min and lay the sardines on top.
