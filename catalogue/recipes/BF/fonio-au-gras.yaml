title: {fr: Fonio au gras, en: One-pot tomato fonio}
summary:
  fr: Fonio gonflé dans un bouillon à la tomate comme un riz gras, ici dans sa version aux légumes, sans viande.
  en: Fonio cooked in a tomato broth like riz gras, here in its meatless version with vegetables.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 2
art: {vessel: enamel, plating: crown, base: couscous orange, toppings: [cabbage, carrot, pepper green]}
ingredients:
  - 320 g fonio | précuit | precooked
  - 1 onion | haché | chopped
  - 2 carrot | en petits dés | finely diced
  - 200 g cabbage | en lanières | shredded
  - 1 green_pepper | en dés | diced
  - 3 tbsp tomato_paste
  - 1 tbsp soumbala | en poudre | ground
  - 4 tbsp vegetable_oil
  - 750 ml water
  - salt
steps:
  - fr: Faites revenir l’oignon, les carottes et le concentré de tomate 5 min dans l’huile.
    en: Fry the onion, carrots and tomato purée in the oil for 5 min.
  - fr: Ajoutez l’eau, le chou, le poivron, le soumbala et du sel ; laissez bouillir 8 min.
    en: Add the water, cabbage, green pepper, locust beans and salt; boil for 8 min.
  - fr: Versez le fonio, remuez une fois et cuisez à couvert 4 min sur feu minimal.
    en: Pour in the fonio, stir once and cook, covered, for 4 min on the lowest heat.
  - fr: Laissez-le finir 6 min feu éteint, puis aérez-le à la fourchette.
    en: Let it finish for 6 min with the heat off, then lift it with a fork.
