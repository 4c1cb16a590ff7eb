title: {fr: Spaghettis aux légumes, en: Spaghetti with vegetables}
aliases: [amakaroni]
summary:
  fr: Spaghettis cassés, tournés dans une sauce de tomate, carotte et poivron, le dîner préféré des enfants en ville.
  en: Broken spaghetti turned in a sauce of tomato, carrot and green pepper, town children’s favourite dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
art: {vessel: plate, plating: pool, base: noodles orange, toppings: [carrot, pepper, avocado]}
ingredients:
  - 380 g spaghetti
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 carrot | râpées | grated
  - 1 green_pepper | en fines lanières | finely sliced
  - 3 tomato | hachées | chopped
  - 2 tbsp tomato_paste
  - 1 avocado optional
  - salt
steps:
  - fr: Cassez les spaghettis en trois et cuisez-les 9 min à l’eau bouillante salée. Gardez une louche de cette eau en les égouttant.
    en: Snap the spaghetti in three and cook in boiling salted water for 9 min. Save a ladle of the water as you drain it.
  - fr: Pendant ce temps, faites revenir l’oignon, les carottes et le poivron 5 min dans l’huile.
    en: Meanwhile, fry the onion, carrots and green pepper in the oil for 5 min.
  - fr: Ajoutez les tomates, le concentré de tomate et l’eau gardée, salez et laissez réduire 7 min.
    en: Add the tomatoes, tomato purée and saved water, add salt and reduce for 7 min.
  - fr: Tournez-y les pâtes 2 min, jusqu’à ce qu’elles soient bien rouges, et servez avec l’avocat.
    en: Toss the pasta in it for 2 min, until red all over, and serve with the avocado.
