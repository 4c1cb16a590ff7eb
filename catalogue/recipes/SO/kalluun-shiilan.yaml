title: {fr: Thon poêlé et spaghettis, en: Pan-fried tuna with spaghetti}
aliases: [malaay, kalluun shiilan]
summary:
  fr: Tranches de thon frottées d’épices et poêlées avec des oignons, le déjeuner des ports de l’océan Indien.
  en: Slices of tuna rubbed with spices and pan-fried with onions, lunch in the Indian Ocean ports.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
goes_with: [so-basbaas]
starch: {side: so-baasto-cad, dish: {fr: Thon poêlé au xawaash, en: Pan-fried tuna with xawaash}, alternatives: [mu-riz-blanc, et-dabo]}
art: {vessel: plate, plating: beside, base: noodles, sauce: onion gold, toppings: [fish_steak, lime]}
ingredients:
  - 550 g fresh_tuna | en tranches de 1,5 cm | in 1.5 cm slices
  - 1 tbsp xawaash
  - 3 clove garlic | pilées | crushed
  - 2 lime
  - 4 tbsp vegetable_oil
  - 2 onion | émincés | sliced
  - 3 tomato | en dés | diced
  - 320 g spaghetti for_starch
  - salt
steps:
  - fr: Faites une pâte avec le xawaash, l’ail, du sel et le jus de la moitié des citrons verts. Tartinez-en le thon et laissez-le 10 min.
    en: Make a paste of the xawaash, garlic, salt and the juice of half the limes. Spread it on the tuna and leave for 10 min.
  - fr: Pendant ce temps, plongez les spaghettis 10 min dans de l’eau bouillante salée, puis égouttez-les.
    en: Meanwhile, drop the spaghetti into boiling salted water for 10 min, then drain it.
    for_starch: true
  - fr: Poêlez le thon 3 min par face dans l’huile, jusqu’à ce qu’il soit croûté et opaque, et mettez-le sur un plat.
    en: Pan-fry the tuna in the oil for 3 min a side, until crusted and opaque, and put it on a dish.
  - fr: Faites fondre les oignons et les tomates 8 min dans l’huile épicée, salez et couvrez-en le poisson. Ajoutez le reste des citrons verts en quartiers.
    en: Soften the onions and tomatoes in the spiced oil for 8 min, season and heap on the fish. Add the remaining limes in wedges.
  - fr: Servez sur les spaghettis.
    en: Serve on the spaghetti.
    for_starch: true
