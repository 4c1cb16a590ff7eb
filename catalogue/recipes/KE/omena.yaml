title: {fr: Omena, en: Omena}
summary:
  fr: Petits poissons séchés du lac Victoria, frits puis adoucis de lait, le dîner courant des Luo.
  en: Tiny dried fish from Lake Victoria, fried then mellowed with milk, an everyday Luo supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
goes_with: [ke-terere]
starch: {side: ke-ugali, dish: {fr: Omena, en: Omena}, alternatives: [ke-ugali-wa-wimbi]}
art: {vessel: clay, plating: beside, base: ball, sauce: creamy orange, toppings: [small_fish]}
ingredients:
  - 160 g dried_small_fish
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 3 tomato | hachées | chopped
  - 150 ml milk
  - 850 ml water for_starch | pour l’ugali | for the ugali
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Faites tremper les petits poissons séchés 10 min à l’eau très chaude, rincez le sable et épongez-les.
    en: Soak the small dried fish in very hot water for 10 min, rinse away the grit and pat dry.
  - fr: Faites-les frire 6 min dans l’huile, jusqu’à ce qu’ils croustillent, puis ajoutez l’oignon et les tomates et cuisez 7 min.
    en: Crisp them in the oil for 6 min, then add the onion and tomatoes and cook for 7 min.
  - fr: Versez le lait, salez peu et laissez frémir 10 min à feu très doux.
    en: Pour in the milk, salt lightly and simmer over very low heat for 10 min.
  - fr: Pendant ce temps, tournez la farine de maïs dans l’eau bouillante 12 min, en un ugali compact qui servira à pincer les poissons.
    en: Meanwhile, stir the maize flour in the boiling water for 12 min, to a compact ugali for pinching up the fish.
    for_starch: true
