title: {fr: Gésiers sautés, en: Peppered gizzards}
summary:
  fr: Gésiers attendris puis sautés aux poivrons, morceau d’honneur servi en premier dans les réceptions.
  en: Gizzards simmered then fried with peppers, the piece of honour served first at receptions.
type: starter
servings: 6
minutes: 75
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
same_as: ci-gesiers-sautes
art: {vessel: plate, plating: pile, toppings: [meat brown, pepper green, onion]}
ingredients:
  - 750 g chicken_gizzard | nettoyés | cleaned
  - 4 clove garlic
  - 20 g ginger
  - 1 stock_cube
  - 2 onion
  - 1 green_pepper
  - 2 tomato
  - 1 scotch_bonnet optional
  - 3 tbsp vegetable_oil
steps:
  - fr: Couvrez les gésiers d’eau, ajoutez l’ail et le gingembre pilés et le cube, et laissez frémir 50 min, jusqu’à ce qu’ils soient tendres et cuits à cœur.
    en: Cover the gizzards with water, add the pounded garlic and ginger and the stock cube, and simmer for 50 min, until tender and cooked through.
  - fr: Égouttez-les en gardant le bouillon, coupez-les en deux et faites-les rissoler 6 min dans l’huile.
    en: Drain them, keeping the broth, then halve them and brown in the oil for 6 min.
  - fr: Ajoutez les oignons et le poivron en carrés, les tomates et le piment hachés, et une louche de bouillon. Faites sauter 8 min, jusqu’à évaporation.
    en: Add the onions and green pepper in squares, the chopped tomatoes and Scotch bonnet, and a ladle of broth. Toss for 8 min, until dry.
  - fr: Présentez avec des cure-dents.
    en: Hand round with toothpicks.
