title: {fr: Tô de maïs sauce courge, en: Maize tô with pumpkin sauce}
aliases: [kaba tô]
summary:
  fr: Tô blanc et sauce douce de courge écrasée, le dîner du Sud quand les courges mûrissent sur les toits.
  en: White tô with a mild sauce of crushed pumpkin, dinner in the south when pumpkins ripen on the roofs.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth orange, toppings: [pumpkin, chilli]}
ingredients:
  - 800 g pumpkin | en cubes | cubed
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 2 tbsp vegetable_oil
  - 1 tbsp soumbala
  - 1 scotch_bonnet
  - 2 tsp dried_okra | en poudre | ground
  - 350 g maize_flour
  - 1.4 l water | pour le tô | for the tô
  - salt
steps:
  - fr: Faites revenir l’oignon et les tomates 5 min dans l’huile. Ajoutez le potiron, le soumbala, le piment entier et du sel, mouillez à peine à hauteur et cuisez 25 min.
    en: Fry the onion and tomatoes in the oil for 5 min. Add the pumpkin, locust beans, whole Scotch bonnet and salt, barely cover with water and cook for 25 min.
  - fr: Pendant ce temps, faites une bouillie claire avec l’eau et un tiers de la farine de maïs. Après 6 min d’ébullition, battez-y le reste et cuisez 15 min, jusqu’à ce que la pâte se décolle.
    en: Meanwhile, make a thin gruel of the water and a third of the maize flour. After 6 min at the boil, beat in the rest and cook for 15 min, until the paste pulls away from the pot.
  - fr: Ôtez le piment, écrasez le potiron et liez avec le gombo séché, 4 min sur le feu.
    en: Remove the chilli, mash the pumpkin and bind with the dried okra, 4 min over the heat.
  - fr: Formez le tô en palets à la louche mouillée et servez avec la sauce.
    en: Shape the tô into rounds with a wet ladle and serve with the sauce.
