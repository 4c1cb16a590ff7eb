title: {fr: Tô de maïs aux deux sauces, en: Maize tô with two sauces}
aliases: [kaba tô]
summary:
  fr: Le tô des tables bien garnies, servi à la fois avec une sauce gluante de gombo séché et une sauce rouge à la viande.
  en: Tô for a well-supplied table, served with both a slippery dried okra sauce and a red meat sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 3
freezes: true
starch: {side: bf-to-de-mais, dish: {fr: Sauce gombo et sauce rouge, en: Okra sauce and red meat sauce}, alternatives: [ml-to-de-mil, bf-to-de-sorgho]}
art: {vessel: clay, plating: beside, base: ball white, sauce: okra khaki red, toppings: [meat]}
ingredients:
  - 400 g beef | en petits morceaux | in small pieces
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 tomato | écrasées | crushed
  - 1 tbsp tomato_paste
  - 1 scotch_bonnet optional
  - 350 g maize_flour for_starch | blanche et fine | fine and white
  - 1.5 l water for_starch | pour le tô | for the tô
  - 500 ml water | pour la sauce gombo | for the okra sauce
  - 1 tbsp soumbala | pilé | pounded
  - 30 g dried_okra | en poudre | ground
  - salt
steps:
  - fr: Dorez le bœuf et les oignons 10 min dans l’huile à feu vif. Ajoutez les tomates, le concentré, le piment entier, du sel et de l’eau à hauteur, puis laissez mijoter 1 h à couvert.
    en: Brown the beef and onions in the oil over high heat for 10 min. Add the tomatoes, tomato purée, whole Scotch bonnet, salt and water to cover, then simmer under a lid for 1 h.
  - fr: Pendant ce temps, délayez un tiers de la farine de maïs dans l’eau du tô, froide. Portez à ébullition en remuant et laissez cuire 8 min.
    en: Meanwhile, stir a third of the maize flour into the cold water for the tô. Bring to the boil, stirring, and cook for 8 min.
    for_starch: true
  - fr: Battez-y le reste de farine par poignées et travaillez 12 min à feu doux, jusqu’à ce que la pâte se décolle. Moulez-la dans des bols mouillés.
    en: Beat in the remaining flour by the handful and work it on low heat for 12 min, until the paste pulls away from the pot. Mould it in wet bowls.
    for_starch: true
  - fr: Faites bouillir l’eau de la sauce gombo avec le soumbala et du sel. Versez le gombo séché en pluie en fouettant et laissez frémir 6 min, jusqu’à ce que la sauce file.
    en: Boil the water for the okra sauce with the locust beans and salt. Sprinkle in the dried okra, whisking, and simmer for 6 min, until the sauce is stretchy.
  - fr: Retirez le piment. Servez la sauce gombo, et la sauce à la viande par-dessus.
    en: Take out the chilli. Serve the okra sauce with the meat sauce spooned over it.
