title: {fr: Thiou kéthiakh, en: Kethiakh thiou}
aliases: [cuu keccax]
summary:
  fr: Une sauce tomate à la sardinelle braisée-séchée, pour le riz de midi quand le poisson frais est trop cher.
  en: A tomato sauce with smoke-dried sardinella, for the midday rice when fresh fish costs too much.
type: main
meals: [lunch]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
goes_with: [sn-beugueudj]
starch: {side: sn-riz-blanc, dish: {fr: Thiou kéthiakh, en: Kethiakh thiou}, alternatives: [sn-thiere-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky rust, toppings: [smoked_fish, okra]}
ingredients:
  - 200 g kethiakh
  - 4 tbsp vegetable_oil
  - 3 onion | hachés | chopped
  - 3 tomato | écrasées | crushed
  - 1 tbsp tomato_paste
  - 1 tbsp soumbala | nététou, pilé | netetou, pounded
  - 1 sweet_potato | pelée, en cubes | peeled and cubed
  - 4 okra
  - 1 scotch_bonnet optional
  - 500 ml water | pour la sauce | for the sauce
  - 1 lime
  - 500 g broken_rice for_starch
steps:
  - fr: Ôtez la peau et les arêtes du kéthiakh, puis lavez les morceaux deux fois à l’eau chaude pour les dessaler.
    en: Skin and bone the kethiakh, then wash the pieces twice in hot water to draw out the salt.
  - fr: Faites-le revenir 8 min dans l’huile avec les oignons, à feu moyen. Ajoutez les tomates, le concentré et le soumbala et remuez 3 min.
    en: Fry it in the oil with the onions over medium heat for 8 min. Add the tomatoes, tomato purée and locust beans and stir for 3 min.
  - fr: Mouillez avec l’eau, ajoutez la patate douce, les gombos et le piment entiers, et laissez mijoter 20 min, jusqu’à ce que la patate soit tendre.
    en: Pour in the water, add the sweet potato and the whole okra and Scotch bonnet, and simmer for 20 min, until the sweet potato is tender.
  - fr: Pendant ce temps, versez le riz rincé dans une fois et demie son volume d’eau bouillante, couvrez et cuisez 18 min à feu doux.
    en: Meanwhile, tip the rinsed rice into one and a half times its volume of boiling water, cover and cook on low heat for 18 min.
    for_starch: true
  - fr: "Pressez le citron vert dans la sauce et goûtez : le poisson suffit d’ordinaire à la saler."
    en: Squeeze the lime into the sauce and taste; the fish usually seasons it enough.
