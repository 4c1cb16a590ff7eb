title: {fr: Kati-kati, en: Kati-kati}
aliases: [khati khati, fufu corn and kati kati]
summary:
  fr: Poulet flambé puis étuvé à l’huile rouge, offert aux hôtes d’honneur chez les Kom et les Nso avec le couscous de maïs.
  en: Flame-charred chicken stewed in red oil, offered to honoured guests by the Kom and Nso with corn fufu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: cm-couscous-de-mais-nature, dish: {fr: Kati-kati, en: Kati-kati}, alternatives: [cm-water-fufu]}
art: {vessel: calabash, plating: beside, base: ball cream, sauce: chunky orange red, toppings: [drumstick brown, chilli]}
ingredients:
  - 1.2 kg chicken | ouvert à plat | spatchcocked
  - 2 tomato
  - 1 onion
  - 1 scotch_bonnet optional
  - 3 tbsp palm_oil
  - 1 stock_cube
  - 350 g maize_flour for_starch
  - 1.2 l water for_starch
  - salt
steps:
  - fr: Salez le poulet et grillez-le 15 min sur un feu vif, jusqu’à ce que la peau soit tachée de noir. Découpez-le en petits morceaux.
    en: Salt the chicken and grill it over a fierce fire for 15 min, until the skin is flecked with black. Chop it into small pieces.
  - fr: Mettez-les dans une marmite avec les tomates et l’oignon hachés, le piment, le cube, l’huile de palme et un fond d’eau.
    en: Put them in a pot with the chopped tomatoes and onion, the Scotch bonnet, stock cube, palm oil and a splash of water.
  - fr: Couvrez et étuvez 30 min à feu doux. Le jus doit sortir clair près de l’os et la sauce juste enrober la viande.
    en: Cover and stew for 30 min over low heat. The juices should run clear at the bone and the sauce just coat the meat.
  - fr: Pendant ce temps, délayez un tiers de la farine de maïs dans l’eau mesurée, froide, et portez à ébullition en remuant. Ajoutez le reste en tournant fort, puis cuisez 20 min à couvert et à feu doux, en remuant souvent.
    en: Meanwhile, whisk a third of the maize flour into the measured water, cold, and bring to the boil, stirring. Beat in the rest, then cook covered for 20 min over low heat, stirring often.
    for_starch: true
  - fr: Roulez la pâte en boules dans un bol mouillé et servez avec le poulet.
    en: Roll the fufu into balls in a wet bowl and serve with the chicken.
    for_starch: true
