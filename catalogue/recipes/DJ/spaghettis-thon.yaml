title: {fr: Spaghettis au thon et à la banane, en: Tuna spaghetti with banana}
aliases: [baasto]
summary:
  fr: Pâtes à la sauce épicée au thon, le déjeuner ordinaire, avec une banane à couper dans l’assiette.
  en: Pasta in a spiced tuna sauce, the everyday lunch, with a banana to slice onto the plate.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: enamel, plating: beside, base: noodles, sauce: minced red, toppings: [banana], finish: herbs}
ingredients:
  - 1 onion | haché | chopped
  - 3 clove garlic | pilé | crushed
  - 2 tbsp vegetable_oil
  - 2 tsp xawaash
  - 4 tomato | mixées | blended
  - 2 tin tinned_tuna
  - 320 g spaghetti
  - 3 tbsp fresh_coriander
  - 2 banana
  - salt
steps:
  - fr: Dorez l’oignon et l’ail 4 min dans l’huile, ajoutez le xawaash, les tomates et du sel, et laissez réduire 14 min.
    en: Brown the onion and garlic in the oil for 4 min, add the xawaash, tomatoes and salt, and reduce for 14 min.
  - fr: Pendant ce temps, faites bouillir les spaghettis 11 min, bien tendres.
    en: Meanwhile, boil the spaghetti for 11 min, until quite soft.
  - fr: Effeuillez le thon égoutté dans la sauce avec la coriandre et chauffez 2 min.
    en: Flake the drained tuna into the sauce with the coriander and heat for 2 min.
  - fr: Nappez les spaghettis et posez les bananes à côté, à manger dans la même bouchée.
    en: Spoon over the spaghetti and set the bananas beside it, to be eaten in the same mouthful.
