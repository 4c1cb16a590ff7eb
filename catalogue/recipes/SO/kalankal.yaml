title: {fr: Kalankal de poulet, en: Chicken kalankal}
aliases: [kalaankal digaag]
summary:
  fr: Poulet sauté à sec avec beaucoup d’oignons, mêlé de lanières de pain plat dans les restaurants du soir.
  en: Chicken dry-fried with plenty of onion and tossed with ribbons of flatbread in evening restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
art: {vessel: skillet, plating: crown, base: noodles tan, toppings: [meat gold, pepper red, onion]}
ingredients:
  - 500 g chicken_breast | en dés | diced
  - 2 onion | émincés | sliced
  - 1 red_pepper | émincé | sliced
  - 1 tomato | hachée | chopped
  - 1 tbsp xawaash
  - 1 tbsp vinegar
  - 2 tbsp vegetable_oil
  - 4 chapati
  - salt
steps:
  - fr: Enrobez le poulet de xawaash, de vinaigre et de sel, et saisissez-le 6 min dans l’huile.
    en: Coat the chicken in the xawaash, vinegar and salt, and sear it in the oil for 6 min.
  - fr: Ajoutez oignons, poivron et tomate et remuez 7 min à feu vif, jusqu’à ce que la viande soit cuite à cœur.
    en: Add the onions, pepper and tomato and stir over high heat for 7 min, until the meat is cooked through.
  - fr: Roulez les chapatis et tranchez-les en rubans.
    en: Roll up the chapatis and slice into ribbons.
  - fr: Faites-les sauter 2 min dans la poêle pour qu’ils prennent les sucs.
    en: Toss them in the pan for 2 min to pick up the juices.
