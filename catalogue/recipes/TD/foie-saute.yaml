title: {fr: Foie sauté tchadien, en: Chadian fried liver}
aliases: [kibda]
summary:
  fr: Foie saisi avec beaucoup d’oignons et du piment vert, un petit-déjeuner copieux que l’on mange avec du pain.
  en: Liver flash-fried with plenty of onions and green chilli, a hearty breakfast eaten with bread.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 25
frequency: sometimes
occasions: [eid_adha]
keeps: 1
starch: {side: sn-pain, dish: {fr: Foie sauté tchadien, en: Chadian fried liver}, alternatives: [td-kissar]}
art: {vessel: skillet, plating: beside, base: baguette, sauce: onion caramel, toppings: [meat dark_brown, chilli green]}
ingredients:
  - 450 g beef_liver
  - 3 onion
  - 1 green_chilli optional
  - 0.5 tsp black_pepper
  - 3 tbsp vegetable_oil
  - 1 lime
  - 1 baguette for_starch
  - salt
steps:
  - fr: Retirez la fine peau du foie et coupez-le en petits cubes.
    en: Pull the thin skin off the liver and cut it into small cubes.
  - fr: Faites dorer les oignons et le piment émincés 7 min dans l’huile.
    en: Brown the sliced onions and chilli in the oil for 7 min.
  - fr: Poussez-les sur le côté et saisissez le foie 5 min à feu vif, jusqu’à ce qu’il ne saigne plus.
    en: Push them aside and sear the liver for 5 min over high heat, until it no longer bleeds.
  - fr: Ajoutez seulement alors le sel, le poivre et le jus du citron vert.
    en: Only now add the salt, black pepper and lime juice.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
