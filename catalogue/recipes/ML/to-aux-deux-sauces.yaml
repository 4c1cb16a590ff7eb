title: {fr: Tô de maïs aux deux sauces, en: Maize tô with two sauces}
aliases: [kaba tô]
summary:
  fr: Le tô des tables bien garnies, servi à la fois avec une sauce gluante de gombo séché et une sauce rouge à la viande.
  en: Tô for a well-supplied table, served with both a slippery dried okra sauce and a red meat sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
art: {vessel: clay, plating: beside, base: ball white, sauce: okra khaki red, toppings: [meat]}
ingredients:
  - 400 g beef | en petits morceaux | in small pieces
  - 3 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 tomato | écrasées | crushed
  - 1 tbsp tomato_paste
  - 1 scotch_bonnet
  - 350 g maize_flour | blanche et fine | fine and white
  - 2 l water | pour le tô et la sauce gombo | for the tô and the okra sauce
  - 1 tbsp soumbala | pilé | pounded
  - 30 g dried_okra | en poudre | ground
  - salt
steps:
  - fr: Dorez le bœuf et les oignons 10 min dans l’huile à feu vif. Ajoutez les tomates, le concentré, le piment entier, du sel et de l’eau à hauteur, puis laissez mijoter 1 h à couvert.
    en: Brown the beef and onions in the oil over high heat for 10 min. Add the tomatoes, tomato purée, whole Scotch bonnet, salt and water to cover, then simmer under a lid for 1 h.
  - fr: Pendant ce temps, délayez un tiers de la farine de maïs dans les trois quarts de l’eau mesurée, froide. Portez à ébullition en remuant et laissez cuire 8 min.
    en: Meanwhile, stir a third of the maize flour into three quarters of the measured water, cold. Bring to the boil, stirring, and cook for 8 min.
  - fr: Battez-y le reste de farine par poignées et travaillez 12 min à feu doux, jusqu’à ce que la pâte se décolle. Moulez-la dans des bols mouillés.
    en: Beat in the remaining flour by the handful and work it on low heat for 12 min, until the paste pulls away from the pot. Mould it in wet bowls.
  - fr: Faites bouillir le dernier quart de l’eau avec le soumbala et du sel. Versez le gombo séché en pluie en fouettant et laissez frémir 6 min, jusqu’à ce que la sauce file.
    en: Boil the last quarter of the water with the locust beans and salt. Sprinkle in the dried okra, whisking, and simmer for 6 min, until the sauce is stretchy.
  - fr: Démoulez le tô, entourez-le de sauce gombo et versez la sauce à la viande sur celle-ci, sans le piment.
    en: Turn out the tô, surround it with the okra sauce and spoon the meat sauce over that, leaving out the chilli.
