title: {fr: Bananes vertes aux spaghettis, en: Green bananas with spaghetti}
aliases: [igitoke n’amakaroni]
summary:
  fr: Bananes et pâtes cuites ensemble dans la sauce tomate, un mélange nourrissant des petites cantines.
  en: Bananas and pasta cooked together in tomato sauce, a filling mixture from small canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
art: {vessel: enamel, plating: crown, base: noodles orange, toppings: [whole_plantain yellow, tomato]}
ingredients:
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | râpées | grated
  - 1 tbsp tomato_paste
  - 7 green_banana | pelées, fendues | peeled and split
  - 1 l water
  - 200 g spaghetti
  - salt
steps:
  - fr: Faites une sauce avec l’huile, l’oignon, les tomates et le concentré de tomate, 7 min sur feu moyen.
    en: Cook the oil, onion, tomatoes and tomato purée into a sauce, 7 min over medium heat.
  - fr: Ajoutez les bananes vertes, l’eau et du sel, et faites bouillir 12 min.
    en: Add the green bananas, water and salt, and boil for 12 min.
  - fr: Brisez les spaghettis dans la casserole, immergez-les et cuisez 12 min en décollant le fond, jusqu’à ce qu’ils aient bu presque toute la sauce.
    en: Break the spaghetti into the pan, push it under and cook for 12 min, freeing the bottom, until it has absorbed nearly all the sauce.
