title: {fr: Carne seca com pirão, en: Carne seca com pirão}
summary:
  fr: Bœuf séché revenu à la tomate et au gombo et servi avec le pirão, la pâte de maïs du centre et du sud du pays.
  en: Dried beef stewed with tomato and okra and served with pirão, the maize porridge of the centre and south of the country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ao-pirao, dish: {fr: Carne seca, en: Carne seca}, alternatives: [ao-funge]}
advance:
  hours: 10
  fr: Faites tremper le bœuf séché au réfrigérateur pour le dessaler, en changeant l’eau une fois.
  en: Soak the dried beef in the fridge to draw out the salt, changing the water once.
art: {vessel: clay, plating: beside, base: ball yellow, sauce: onion rust, toppings: [meat dark_brown, okra]}
ingredients:
  - 280 g dried_beef
  - 2 onion | hachés | chopped
  - 4 tomato | concassées | chopped
  - 8 okra
  - 1 bay_leaf
  - 3 tbsp vegetable_oil
  - 340 g maize_flour for_starch
steps:
  - fr: Cuisez le bœuf 50 min dans une eau neuve avec le laurier, puis coupez-le en lanières.
    en: Cook the beef for 50 min in fresh water with the bay leaf, then cut it into strips.
  - fr: Faites-le rissoler 8 min dans l’huile avec les oignons.
    en: Fry it in the oil for 8 min with the onions.
  - fr: Ajoutez les tomates, les gombos en tronçons et une louche de bouillon, et laissez fondre 20 min.
    en: Add the tomatoes, the okra in chunks and a ladle of broth, and cook down for 20 min.
  - fr: Pendant ce temps, montez le pirão en ajoutant la farine de maïs, poignée après poignée, à deux fois son volume d’eau bouillante. Battez 18 min avant de servir.
    en: Meanwhile, build the pirão by adding the maize flour, handful after handful, to twice its volume of boiling water. Beat for 18 min before serving.
    for_starch: true
